import {View} from 'react-native';
import Svg, {Line, Polyline} from 'react-native-svg';
import {COLORS} from '../../../../constants/theme';

const HEIGHT = 16;
const INSET = 1.5;
// A smaller span would draw the jitter of a steady band as large swings.
const MIN_SPAN_BPM = 4;

/** Draws the recent estimates over a dashed line at the tempo where the piece began. */
export function TrendCurve({trend: {startBpm, points}, width, color}) {
  const bpms = [startBpm, ...points.map(({bpm}) => bpm)];
  const minBpm = Math.min(...bpms);
  const maxBpm = Math.max(...bpms);
  const spanBpm = Math.max(MIN_SPAN_BPM, maxBpm - minBpm);
  const firstTimeMs = points[0].timeMs;
  const spanMs = points[points.length - 1].timeMs - firstTimeMs;

  const getX = timeMs =>
    INSET + ((width - 2 * INSET) * (timeMs - firstTimeMs)) / spanMs;
  const getY = bpm =>
    HEIGHT / 2 -
    ((HEIGHT - 2 * INSET) * (bpm - (minBpm + maxBpm) / 2)) / spanBpm;

  return (
    <View aria-hidden testID="trend-curve">
      <Svg width={width} height={HEIGHT}>
        <Line
          x1={0}
          x2={width}
          y1={getY(startBpm)}
          y2={getY(startBpm)}
          stroke={COLORS.borderStrong}
          strokeDasharray="1.5 2.5"
        />
        <Polyline
          points={points
            .map(({timeMs, bpm}) => `${getX(timeMs)},${getY(bpm)}`)
            .join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={1.75}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
