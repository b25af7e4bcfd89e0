import {StyleSheet} from 'react-native';
import {SPACING} from '../../../constants/theme';

export const styles = StyleSheet.create({
  field: {gap: 6},
  captionRow: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm},
  caption: {flex: 1},
  counter: {fontVariant: ['tabular-nums']},
  multiline: {minHeight: 88, textAlignVertical: 'top'},
});
