import {StyleSheet} from 'react-native';
import {COLORS, RADII, SPACING} from '../../../constants/theme';

export const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: COLORS.scrim,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    marginVertical: SPACING.lg,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: COLORS.surfaceHigh,
    backgroundColor: COLORS.surfaceLow,
    overflow: 'hidden',
  },
});
