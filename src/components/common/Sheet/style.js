import {StyleSheet} from 'react-native';
import {COLORS, MAX_CONTENT_WIDTH, RADII} from '../../../constants/theme';

export const styles = StyleSheet.create({
  scrim: {backgroundColor: COLORS.scrim},
  dismissArea: {flex: 1},
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.surfaceLow,
  },
  dragArea: {height: 28, alignItems: 'center', justifyContent: 'center'},
  handle: {
    width: 40,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.borderStrong,
  },
});
