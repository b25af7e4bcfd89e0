import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  sprite: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
