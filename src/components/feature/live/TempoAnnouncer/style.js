import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  // Android ignores a live region with no area.
  region: {position: 'absolute', width: 1, height: 1},
});
