import {StyleSheet} from 'react-native';
import {SPACING} from '../../../constants/theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  cell: {flexGrow: 1, flexShrink: 1},
});
