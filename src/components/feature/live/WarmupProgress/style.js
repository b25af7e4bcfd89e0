import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  bar: {marginVertical: SPACING.xs},
  countdown: {fontVariant: ['tabular-nums']},
});
