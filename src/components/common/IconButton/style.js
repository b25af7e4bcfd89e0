import {StyleSheet} from 'react-native';
import {COLORS, MIN_TOUCH_SIZE, RADII} from '../../../constants/theme';

export const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.surfaceHighest,
    backgroundColor: COLORS.surface,
  },
  pressed: {backgroundColor: COLORS.surfaceHighest},
});
