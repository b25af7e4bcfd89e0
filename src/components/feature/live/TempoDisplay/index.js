import {View} from 'react-native';
import {STATUS} from '../../../../constants/status';
import {COLORS} from '../../../../constants/theme';
import {formatBpm} from '../../../../utils/bpm';
import {BpmNumber} from '../../../common/BpmNumber';
import {ReadoutText} from '../ReadoutText';
import {StatusChip} from '../StatusChip';
import {styles} from './style';

const MULTIPLES = [
  {label: '½×', factor: 0.5},
  {label: '2×', factor: 2},
];

export function TempoDisplay({status, bpm, radius}) {
  const isDimmed = status !== STATUS.LOCKED;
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
        <ReadoutText
          variant="overline"
          color={isDimmed ? COLORS.textMuted : COLORS.accent}
          radius={radius}>
          BPM
        </ReadoutText>
        <View style={[styles.multiples, {marginTop: 0.06 * radius}]}>
          {MULTIPLES.map(({label, factor}) => (
            <View key={label} style={styles.multiple}>
              <ReadoutText
                variant="small"
                color={COLORS.textMuted}
                radius={radius}>
                {label}
              </ReadoutText>
              <ReadoutText
                variant="smallStrong"
                color={isDimmed ? COLORS.textMuted : COLORS.text}
                radius={radius}
                style={styles.figure}>
                {formatBpm(bpm * factor)}
              </ReadoutText>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
