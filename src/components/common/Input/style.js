import {StyleSheet} from 'react-native';
import {COLORS, FONTS, RADII, SPACING} from '../../../constants/theme';

export const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surfaceHigh,
    color: COLORS.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  focused: {
    borderColor: COLORS.accent,
    outlineColor: COLORS.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
});
