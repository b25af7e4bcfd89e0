import {StyleSheet} from 'react-native';
import {COLORS} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  disc: {backgroundColor: COLORS.background},
});
