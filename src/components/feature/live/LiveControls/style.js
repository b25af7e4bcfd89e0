import {StyleSheet} from 'react-native';
import {
  COLORS,
  MAX_CONTENT_WIDTH,
  RADII,
  SPACING,
} from '../../../../constants/theme';

const FADE_HEIGHT = 28;

export const styles = StyleSheet.create({
  controls: {alignItems: 'center', backgroundColor: COLORS.background},
  fade: {
    position: 'absolute',
    top: -FADE_HEIGHT,
    left: 0,
    right: 0,
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
  column: {width: '100%', maxWidth: MAX_CONTENT_WIDTH},
  actions: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  pickerBar: {
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
  },
});
