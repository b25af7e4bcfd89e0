import {memo} from 'react';
import {Pressable, View, useWindowDimensions} from 'react-native';
import {COLORS} from '../../../../constants/theme';
import {formatBpm} from '../../../../utils/bpm';
import {formatRelativeDate} from '../../../../utils/dates';
import {Card} from '../../../common/Card';
import {Text} from '../../../common/Text';
import {SwipeToDelete} from '../SwipeToDelete';
import {styles} from './style';

// Below this width, scaled with the text, the tempo wraps under the label.
const MIN_LABEL_WIDTH = 130;

const ACCESSIBILITY_ACTIONS = [{name: 'delete', label: 'Delete'}];

export const ReadingRow = memo(function ReadingRow({
  reading,
  today,
  onOpen,
  onDelete,
}) {
  const {fontScale} = useWindowDimensions();
  const {id, label, bpm, createdAt} = reading;
  const tempo = formatBpm(bpm);
  const multiples = `(${formatBpm(bpm / 2)} / ${formatBpm(bpm * 2)})`;
  const date = formatRelativeDate(createdAt, today);

  function handleAccessibilityAction({nativeEvent}) {
    if (nativeEvent.actionName === 'delete') {
      onDelete(id);
    }
  }

  return (
    <SwipeToDelete onDelete={() => onDelete(id)}>
      {isSwiping => (
        // Gesture Handler's Pressable does not expose custom actions on iOS.
        <Pressable
          role="button"
          disabled={isSwiping}
          aria-label={`${label} ${tempo} ${multiples}, ${date}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={() => onOpen(id)}>
          {({pressed}) => (
            <Card style={[styles.card, pressed && styles.pressed]}>
              <View
                style={[
                  styles.labelColumn,
                  {flexBasis: MIN_LABEL_WIDTH * fontScale},
                ]}>
                <Text variant="bodyStrong" style={styles.label}>
                  {label}
                </Text>
                <Text variant="caption" color={COLORS.textMuted}>
                  {date}
                </Text>
              </View>
              <View style={styles.tempoColumn}>
                <Text variant="figure" color={COLORS.peach}>
                  {tempo}
                </Text>
                <Text variant="caption" color={COLORS.textMuted}>
                  {multiples}
                </Text>
              </View>
            </Card>
          )}
        </Pressable>
      )}
    </SwipeToDelete>
  );
});
