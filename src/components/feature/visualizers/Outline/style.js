import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  // Without clipping, React Native on iOS renders a border into an image.
  outline: {position: 'absolute', overflow: 'hidden'},
});
