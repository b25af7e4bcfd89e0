import {StyleSheet} from 'react-native';
import {COLORS, RADII, SPACING} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  option: {alignItems: 'center', gap: SPACING.xs},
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
