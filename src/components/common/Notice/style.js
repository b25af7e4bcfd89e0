import {StyleSheet} from 'react-native';
import {SPACING} from '../../../constants/theme';

export const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
    // Lifts the content to the optical centre.
    paddingBottom: 112,
  },
  title: {textAlign: 'center'},
  message: {maxWidth: 284, textAlign: 'center'},
  actions: {minWidth: 230, maxWidth: '100%', marginTop: SPACING.md},
});
