import {StyleSheet} from 'react-native';
import {
  COLORS,
  PRESSED_OPACITY,
  RADII,
  SPACING,
} from '../../../constants/theme';

const THUMB_SIZE = 24;
const TRACK_PADDING = 3;
export const THUMB_TRAVEL = 20;

export const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  pressed: {opacity: PRESSED_OPACITY},
  label: {flex: 1},
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.borderStrong,
  },
  trackOn: {backgroundColor: COLORS.accentDeep},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.text,
  },
});
