import {useAnimatedProps} from 'react-native-reanimated';
import {COLORS} from '../../../../constants/theme';
import {useAnalysisValue} from '../../../../hooks/useAnalysisValue';
import {AnimatedPath, PATH_UNITS_PER_POINT} from '../AnimatedPath';
import {Sprite} from '../Sprite';
import {useEasedLevels} from './useEasedLevels';
import {
  POINT_COUNT,
  buildWaveformPath,
  selectWaveformPoints,
} from './waveformShape';

const EASING = {count: POINT_COUNT, riseMs: 70, fallMs: 70};
const LINE_WIDTH = 2 * PATH_UNITS_PER_POINT;
const HALO_WIDTH = 7 * PATH_UNITS_PER_POINT;
const BEAT_LIFT = 0.25;
// One path is drawn three times: mirrored, as a halo and as the line itself.
const TRACES = [
  {
    stroke: COLORS.pink,
    strokeOpacity: 0.5,
    strokeWidth: LINE_WIDTH,
    transform: 'scale(1 -0.55)',
  },
  {stroke: COLORS.orange, strokeOpacity: 0.3, strokeWidth: HALO_WIDTH},
  {stroke: COLORS.peach, strokeWidth: LINE_WIDTH},
];

export function Waveform({clock, isActive, ...frame}) {
  const width = frame.width * PATH_UNITS_PER_POINT;
  const amplitude = (frame.height * PATH_UNITS_PER_POINT - HALO_WIDTH) / 2;

  const targets = useAnalysisValue(selectWaveformPoints, isActive);
  const points = useEasedLevels(clock, targets, EASING);
  const animatedProps = useAnimatedProps(() => {
    const lift = 1 - BEAT_LIFT * (1 - clock.get().pulse);
    return {d: buildWaveformPath(points.get(), width, lift * amplitude)};
  });

  return (
    <Sprite {...frame} unitsPerPoint={PATH_UNITS_PER_POINT}>
      {TRACES.map(trace => (
        <AnimatedPath
          key={trace.stroke}
          {...trace}
          animatedProps={animatedProps}
          fill="none"
          strokeLinejoin="round"
        />
      ))}
    </Sprite>
  );
}
