import {View} from 'react-native';
import {COLORS} from '../../../../constants/theme';
import {Text} from '../../../common/Text';
import {styles} from './style';

export function SettingsSection({title, children}) {
  return (
    <View style={styles.section}>
      <Text
        role="heading"
        aria-level={2}
        variant="captionStrong"
        color={COLORS.textMuted}
        style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}
