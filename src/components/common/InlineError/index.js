import {View} from 'react-native';
import {COLORS} from '../../../constants/theme';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {styles} from './style';

export function InlineError({message}) {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} color={COLORS.redText} />
      <Text variant="smallStrong" color={COLORS.redText} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}
