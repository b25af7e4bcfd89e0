import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
  separator: {height: SPACING.md},
});
