import {StyleSheet} from 'react-native';
import {
  COLORS,
  PRESSED_OPACITY,
  RADII,
  SPACING,
} from '../../../constants/theme';

export const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surfaceHigh,
    overflow: 'hidden',
  },
  pressed: {opacity: PRESSED_OPACITY},
  disabled: {opacity: 0.38},
  label: {flexShrink: 1, textAlign: 'center'},
});
