import {StyleSheet} from 'react-native';
import {COLORS, MIN_TOUCH_SIZE, RADII} from '../../../constants/theme';

export const styles = StyleSheet.create({
  track: {
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  segment: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selected: {backgroundColor: COLORS.peach},
});
