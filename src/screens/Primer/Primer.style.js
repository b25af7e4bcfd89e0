import {StyleSheet} from 'react-native';
import {MAX_CONTENT_WIDTH, SPACING} from '../../constants/theme';

export const styles = StyleSheet.create({
  screen: {flex: 1},
  scrollContent: {flexGrow: 1, overflow: 'hidden'},
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  explanation: {marginBottom: SPACING.sm},
  point: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  pointText: {flex: 1, fontSize: 15},
  footer: {marginVertical: SPACING.md},
});
