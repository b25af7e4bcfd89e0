import {StyleSheet} from 'react-native';
import {PRESSED_OPACITY} from '../../../constants/theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  option: {flex: 1},
  pressed: {opacity: PRESSED_OPACITY},
});
