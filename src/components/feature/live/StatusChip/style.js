import {StyleSheet} from 'react-native';
import {COLORS, RADII, SPACING} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.surfaceHighest,
    backgroundColor: COLORS.surface,
  },
  indicator: {width: 8, height: 8, borderRadius: RADII.pill},
});
