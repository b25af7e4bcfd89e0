import {StyleSheet} from 'react-native';
import {
  COLORS,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  RADII,
} from '../../../constants/theme';

export const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selected: {backgroundColor: COLORS.peach},
  pressed: {opacity: PRESSED_OPACITY},
});
