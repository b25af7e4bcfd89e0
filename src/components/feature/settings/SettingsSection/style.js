import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  section: {gap: SPACING.sm},
  title: {paddingHorizontal: SPACING.xs},
});
