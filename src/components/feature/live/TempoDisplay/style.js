import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  column: {alignItems: 'center'},
  dimmed: {opacity: 0.55},
  multiples: {flexDirection: 'row', gap: SPACING.lg},
  multiple: {flexDirection: 'row', gap: SPACING.xs},
  figure: {fontVariant: ['tabular-nums']},
});
