import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: SPACING.md},
  statement: {flex: 1},
});
