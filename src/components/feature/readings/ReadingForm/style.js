import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  content: {gap: SPACING.lg, paddingBottom: SPACING.sm},
  footer: {gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.lg},
});
