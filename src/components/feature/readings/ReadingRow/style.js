import {StyleSheet} from 'react-native';
import {PRESSED_OPACITY, SPACING} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  pressed: {opacity: PRESSED_OPACITY},
  labelColumn: {flexGrow: 1, flexShrink: 1, gap: 2},
  // Keeps a right-to-left label aligned with its date.
  label: {textAlign: 'left'},
  tempoColumn: {alignItems: 'flex-end', marginLeft: 'auto'},
});
