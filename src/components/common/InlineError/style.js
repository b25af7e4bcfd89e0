import {StyleSheet} from 'react-native';
import {SPACING} from '../../../constants/theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  message: {flex: 1},
});
