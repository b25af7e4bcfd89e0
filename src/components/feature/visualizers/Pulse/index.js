import {useAnimatedStyle} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {COLORS} from '../../../../constants/theme';
import {selectDisplayedBpm} from '../../../../stores/slices/live';
import {BeatGlow} from '../BeatGlow';
import {Outline} from '../Outline';
import {Ring} from '../Ring';
import {Corona} from './Corona';
import {styles} from './style';

const RING_STROKE_RATIO = 0.044;
const TRACK_STROKE_RATIO = 0.032;
const BEAT_GROWTH = 0.085;
const DEGREES_PER_BEAT = 22.5;

const selectHasBpm = state => selectDisplayedBpm(state) !== null;

export function Pulse({clock, layout}) {
  const {centerX, centerY, radius} = layout;
  const hasBpm = useSelector(selectHasBpm);

  const discStyle = useAnimatedStyle(() => ({
    transform: [{scale: 1 + BEAT_GROWTH * clock.get().pulse}],
  }));
  const ringStyle = useAnimatedStyle(() => {
    const {intensity, flash, pulse, progress} = clock.get();
    return {
      // Until there is a BPM, the ring is lit only by onsets.
      opacity: intensity * (hasBpm ? 1 : flash),
      transform: [
        {scale: 1 + BEAT_GROWTH * pulse},
        {rotate: `${DEGREES_PER_BEAT * progress}deg`},
      ],
    };
  });

  return (
    <>
      <BeatGlow
        clock={clock}
        color={COLORS.pink}
        baseOpacity={0.26}
        flashOpacity={0.24}
        x={centerX}
        y={centerY}
        radiusX={2.4 * radius}
        radiusY={2.7 * radius}
      />
      <Corona clock={clock} layout={layout} baseOpacity={hasBpm ? 0.45 : 0} />
      <Outline
        layout={layout}
        color={COLORS.surfaceHigh}
        strokeWidth={TRACK_STROKE_RATIO * radius}
        style={[styles.disc, discStyle]}
      />
      <Ring
        layout={layout}
        strokeWidth={RING_STROKE_RATIO * radius}
        style={ringStyle}
      />
    </>
  );
}
