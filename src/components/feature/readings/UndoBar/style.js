import {StyleSheet} from 'react-native';
import {
  COLORS,
  PRESSED_OPACITY,
  RADII,
  SPACING,
} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    margin: SPACING.lg,
    marginTop: SPACING.sm,
    borderRadius: RADII.field,
    backgroundColor: COLORS.surfaceHighest,
  },
  message: {flex: 1, paddingLeft: SPACING.lg, paddingVertical: 14},
  button: {justifyContent: 'center', paddingHorizontal: SPACING.lg},
  pressed: {opacity: PRESSED_OPACITY},
});
