import {StyleSheet} from 'react-native';
import {COLORS, RADII, SPACING} from '../../../constants/theme';

export const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.text,
    boxShadow: `0 6px 20px ${COLORS.scrim}`,
    pointerEvents: 'none',
  },
  message: {flexShrink: 1},
});
