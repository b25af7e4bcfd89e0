import {StyleSheet} from 'react-native';
import {SPACING} from '../../constants/theme';

export const styles = StyleSheet.create({
  content: {gap: SPACING.xl, padding: SPACING.lg, paddingTop: SPACING.sm},
  errorCard: {gap: SPACING.md},
  pickerCard: {paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md},
  switchCard: {paddingVertical: SPACING.sm},
});
