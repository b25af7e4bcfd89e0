import {StyleSheet} from 'react-native';
import {COLORS, RADII} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  ember: {
    position: 'absolute',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accent,
  },
});
