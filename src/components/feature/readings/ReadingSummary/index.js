import {View, useWindowDimensions} from 'react-native';
import {COLORS} from '../../../../constants/theme';
import {formatBpm} from '../../../../utils/bpm';
import {formatDateTime} from '../../../../utils/dates';
import {BpmNumber} from '../../../common/BpmNumber';
import {Card} from '../../../common/Card';
import {Text} from '../../../common/Text';
import {ConfidenceText} from '../ConfidenceText';
import {styles} from './style';

const MIN_TILE_WIDTH = 84;

const TEMPO_MULTIPLES = [
  {caption: '½×', spokenCaption: 'Half time', factor: 0.5},
  {caption: '2×', spokenCaption: 'Double time', factor: 2},
  {
    caption: 'Steps / min',
    spokenCaption: 'Running cadence in steps per minute',
    factor: 1,
  },
];

export function ReadingSummary({reading}) {
  const {bpm, confidence, createdAt} = reading;
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.summary}>
      <View accessible style={styles.tempo}>
        <BpmNumber bpm={bpm} fontSize={88} />
        <Text variant="overline" color={COLORS.accent}>
          BPM
        </Text>
        <View style={styles.metadata}>
          <ConfidenceText confidence={confidence} />
          <Text variant="caption" color={COLORS.textMuted}>
            {formatDateTime(createdAt)}
          </Text>
        </View>
      </View>
      <View style={styles.tiles}>
        {TEMPO_MULTIPLES.map(({caption, spokenCaption, factor}) => {
          const figure = formatBpm(bpm * factor);
          return (
            <Card
              key={caption}
              accessible
              role="group"
              aria-label={`${spokenCaption}: ${figure}`}
              style={[styles.tile, {flexBasis: MIN_TILE_WIDTH * fontScale}]}>
              <Text variant="figure" color={COLORS.peach}>
                {figure}
              </Text>
              <Text variant="caption" color={COLORS.textMuted}>
                {caption}
              </Text>
            </Card>
          );
        })}
      </View>
    </View>
  );
}
