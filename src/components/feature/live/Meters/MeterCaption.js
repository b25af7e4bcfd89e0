import {View} from 'react-native';
import {COLORS} from '../../../../constants/theme';
import {Text} from '../../../common/Text';
import {styles} from './style';

/** Hidden from screen readers: the bar below it carries the same name and value. */
export function MeterCaption({label, labelColor = COLORS.textMuted, value}) {
  return (
    <View aria-hidden style={styles.caption}>
      <Text variant="caption" color={labelColor}>
        {label}
      </Text>
      <Text variant="captionStrong">{value}</Text>
    </View>
  );
}
