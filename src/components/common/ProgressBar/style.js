import {StyleSheet} from 'react-native';
import {COLORS, RADII} from '../../../constants/theme';

export const styles = StyleSheet.create({
  track: {
    height: 8,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surfaceHigh,
    overflow: 'hidden',
  },
  fill: {flex: 1, borderRadius: RADII.pill, overflow: 'hidden'},
});
