import {StyleSheet} from 'react-native';
import {COLORS, SPACING} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    rowGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  confidence: {flexGrow: 20, flexShrink: 1},
  level: {flexGrow: 1, flexShrink: 1},
  caption: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: 6,
  },
  levelFill: {backgroundColor: COLORS.peach},
  clippingFill: {backgroundColor: COLORS.red},
  zoneMark: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    backgroundColor: COLORS.borderStrong,
  },
});
