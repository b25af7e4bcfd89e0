import {StyleSheet} from 'react-native';
import {COLORS, RADII} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  underlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: 28,
    borderRadius: RADII.card,
    backgroundColor: COLORS.redSurface,
  },
});
