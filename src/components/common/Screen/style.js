import {StyleSheet} from 'react-native';
import {COLORS, MAX_CONTENT_WIDTH, SPACING} from '../../../constants/theme';

export const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', backgroundColor: COLORS.background},
  column: {flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  title: {flex: 1},
});
