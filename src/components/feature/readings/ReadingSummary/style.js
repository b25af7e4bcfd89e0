import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  summary: {gap: SPACING.xl, paddingTop: SPACING.lg},
  tempo: {alignItems: 'center'},
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    marginTop: SPACING.sm,
  },
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 14,
  },
});
