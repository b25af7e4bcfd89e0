import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  surface: {overflow: 'hidden', pointerEvents: 'none'},
});
