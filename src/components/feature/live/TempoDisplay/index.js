import {View} from 'react-native';
import {STATUS} from '../../../../constants/status';
import {COLORS} from '../../../../constants/theme';
import {formatBpm} from '../../../../utils/bpm';
import {BpmNumber} from '../../../common/BpmNumber';
import {Text} from '../../../common/Text';
import {StatusChip} from '../StatusChip';
import {getMaxFontScale} from '../readoutScale';
import {styles} from './style';

const MULTIPLES = [
  {label: '½×', factor: 0.5},
  {label: '2×', factor: 2},
];

export function TempoDisplay({status, bpm, radius}) {
  const isDimmed = status !== STATUS.LOCKED;
  const maxFontScale = getMaxFontScale(radius);
  const description = `${formatBpm(bpm)} BPM, half time ${formatBpm(bpm / 2)}, double time ${formatBpm(bpm * 2)}`;
  return (
    <View style={styles.column}>
      <StatusChip status={status} radius={radius} />
      <View
        accessible
        role="group"
        aria-label={description}
        style={styles.column}>
        <View testID="tempo" style={isDimmed && styles.dimmed}>
          <BpmNumber bpm={bpm} fontSize={Math.round(0.66 * radius)} />
        </View>
        <Text
          variant="overline"
          color={isDimmed ? COLORS.textMuted : COLORS.accent}
          maxFontSizeMultiplier={maxFontScale}>
          BPM
        </Text>
        <View style={[styles.multiples, {marginTop: 0.06 * radius}]}>
          {MULTIPLES.map(({label, factor}) => (
            <View key={label} style={styles.multiple}>
              <Text
                variant="small"
                color={COLORS.textMuted}
                maxFontSizeMultiplier={maxFontScale}>
                {label}
              </Text>
              <Text
                variant="smallStrong"
                color={isDimmed ? COLORS.textMuted : COLORS.text}
                maxFontSizeMultiplier={maxFontScale}
                style={styles.figure}>
                {formatBpm(bpm * factor)}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
