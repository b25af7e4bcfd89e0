import {StyleSheet} from 'react-native';
import {COLORS} from '../../../../constants/theme';

const CORD_WIDTH = 1.5;

export const styles = StyleSheet.create({
  cord: {
    position: 'absolute',
    top: 0,
    width: CORD_WIDTH,
    marginLeft: -CORD_WIDTH / 2,
    backgroundColor: COLORS.peach,
    opacity: 0.3,
  },
});
