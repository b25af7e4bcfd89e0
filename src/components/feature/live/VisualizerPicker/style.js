import {StyleSheet} from 'react-native';
import {
  COLORS,
  PRESSED_OPACITY,
  RADII,
  SPACING,
} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  option: {flex: 1, alignItems: 'center', gap: SPACING.xs},
  pressed: {opacity: PRESSED_OPACITY},
  circle: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surfaceLowest,
    overflow: 'hidden',
  },
  label: {fontSize: 12},
});
