import {ScrollView} from 'react-native';
import {COLORS} from '../../../constants/theme';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Text} from '../Text';
import {styles} from './style';

/** A question before a destructive action, for use in a Dialog or a Sheet. */
export function Confirmation({
  title,
  message,
  cancelLabel = 'Cancel',
  confirmLabel,
  onCancel,
  onConfirm,
}) {
  useAnnouncement(title);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <Text color={COLORS.textMuted}>{message}</Text>
      <ButtonRow style={styles.actions}>
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
      </ButtonRow>
    </ScrollView>
  );
}
