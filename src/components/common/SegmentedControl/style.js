import {StyleSheet} from 'react-native';
import {
  COLORS,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  RADII,
  SPACING,
} from '../../../constants/theme';

export const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADII.sheet + 3,
    backgroundColor: COLORS.surface,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
  selected: {backgroundColor: COLORS.peach},
  pressed: {opacity: PRESSED_OPACITY},
});
