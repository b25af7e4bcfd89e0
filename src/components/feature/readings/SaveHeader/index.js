import {View} from 'react-native';
import {COLORS} from '../../../../constants/theme';
import {formatBpm} from '../../../../utils/bpm';
import {Text} from '../../../common/Text';
import {ConfidenceText} from '../ConfidenceText';
import {styles} from './style';

export function SaveHeader({title, reading}) {
  return (
    <View style={styles.header}>
      <View style={styles.titleColumn}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <ConfidenceText confidence={reading.confidence} />
      </View>
      <View accessible style={styles.tempo}>
        <Text variant="hero" color={COLORS.peach} maxFontSizeMultiplier={1.4}>
          {formatBpm(reading.bpm)}
        </Text>
        <Text variant="captionStrong" color={COLORS.accent}>
          BPM
        </Text>
      </View>
    </View>
  );
}
