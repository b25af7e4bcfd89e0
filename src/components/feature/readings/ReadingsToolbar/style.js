import {StyleSheet} from 'react-native';
import {PRESSED_OPACITY, SPACING} from '../../../../constants/theme';

const ACCESSORY = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  width: 48,
  alignItems: 'center',
  justifyContent: 'center',
};

export const styles = StyleSheet.create({
  toolbar: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  search: {marginTop: SPACING.sm},
  searchInput: {paddingLeft: ACCESSORY.width},
  clearableInput: {paddingRight: ACCESSORY.width},
  searchIcon: {...ACCESSORY, left: 2, pointerEvents: 'none'},
  clearButton: {...ACCESSORY, right: 0},
  pressed: {opacity: PRESSED_OPACITY},
});
