import {StyleSheet} from 'react-native';
import {SPACING} from '../../../constants/theme';

export const styles = StyleSheet.create({
  scrollView: {flexGrow: 0},
  content: {gap: SPACING.sm, padding: SPACING.xl},
  actions: {marginTop: SPACING.lg},
});
