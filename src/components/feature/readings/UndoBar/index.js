import {AccessibilityInfo, Pressable, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {COLORS} from '../../../../constants/theme';
import {
  selectUndoTokens,
  undoDeletions,
} from '../../../../stores/slices/readings';
import {Text} from '../../../common/Text';
import {styles} from './style';

export function UndoBar() {
  const dispatch = useDispatch();
  const count = useSelector(selectUndoTokens).length;
  if (count === 0) {
    return null;
  }

  const subject = count === 1 ? 'Reading' : `${count} readings`;

  function restoreReadings() {
    dispatch(undoDeletions());
    AccessibilityInfo.announceForAccessibility(`${subject} restored`);
  }

  return (
    <View style={styles.bar}>
      <Text style={styles.message}>{subject} deleted</Text>
      <Pressable
        role="button"
        aria-label="Undo"
        onPress={restoreReadings}
        style={({pressed}) => [styles.button, pressed && styles.pressed]}>
        <Text variant="bodyStrong" color={COLORS.accent}>
          Undo
        </Text>
      </Pressable>
    </View>
  );
}
