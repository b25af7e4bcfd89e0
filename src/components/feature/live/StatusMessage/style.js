import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  message: {alignItems: 'center', gap: SPACING.sm},
  hint: {textAlign: 'center'},
});
