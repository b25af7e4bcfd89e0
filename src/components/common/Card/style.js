import {StyleSheet} from 'react-native';
import {COLORS, RADII, SPACING} from '../../../constants/theme';

export const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    overflow: 'hidden',
  },
});
