import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  content: {flexGrow: 1},
  readout: {
    flexGrow: 1,
    height: 240,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
