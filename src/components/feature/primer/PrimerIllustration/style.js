import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    minHeight: 180,
    marginTop: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rings: {position: 'absolute'},
});
