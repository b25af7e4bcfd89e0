import {View} from 'react-native';
import {STATUS} from '../../../../constants/status';
import {STATUS_LABELS} from '../../../../constants/statusLabels';
import {COLORS} from '../../../../constants/theme';
import {Icon} from '../../../common/Icon';
import {Text} from '../../../common/Text';
import {ReadoutText} from '../ReadoutText';
import {WarmupProgress} from '../WarmupProgress';
import {styles} from './style';

const MESSAGES = {
  [STATUS.UNCERTAIN]: {icon: 'ear-hearing', hint: 'Move closer to the music.'},
  [STATUS.SILENT]: {
    icon: 'volume-off',
    hint: 'Play some music near the phone.',
  },
  [STATUS.PAUSED]: {
    icon: 'microphone-off',
    hint: 'Tap Resume to listen again.',
  },
  [STATUS.INTERRUPTED]: {
    icon: 'phone-in-talk-outline',
    hint: 'Listening resumes when the microphone is free.',
  },
};

/** The readout while there is no tempo to show. */
export function StatusMessage({status, radius}) {
  const isWarmup = status === STATUS.WARMUP;
  const fontSize = Math.round(radius * (isWarmup ? 0.235 : 0.18));
  return (
    <View style={[styles.message, {maxWidth: 1.8 * radius}]}>
      {!isWarmup && (
        <Icon
          name={MESSAGES[status].icon}
          size={0.28 * radius}
          color={COLORS.peach}
        />
      )}
      <Text
        variant="headline"
        allowFontScaling={false}
        style={{fontSize, lineHeight: 1.25 * fontSize}}>
        {STATUS_LABELS[status]}
      </Text>
      {isWarmup ? (
        <WarmupProgress radius={radius} />
      ) : (
        <ReadoutText
          variant="small"
          color={COLORS.textMuted}
          radius={radius}
          style={[styles.hint, {maxWidth: 1.45 * radius}]}>
          {MESSAGES[status].hint}
        </ReadoutText>
      )}
    </View>
  );
}
