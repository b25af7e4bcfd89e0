import {useAnimatedStyle} from 'react-native-reanimated';
import {
  RECENT_BEAT_COUNT,
  findSlotBeat,
} from '../../../../services/beat/beatClock';
import {Ring} from '../Ring';

const LIFETIME_BEATS = 4;
const STROKE_RATIO = 0.016;
const DEGREES_PER_BEAT = 45;

export function SpreadingRing({clock, layout, slotIndex}) {
  const {centerX, centerY, bottom, radius} = layout;
  const cornerDistance = Math.hypot(
    centerX,
    Math.max(centerY, bottom - centerY),
  );
  const finalScale = (1.1 * cornerDistance) / radius;

  const animatedStyle = useAnimatedStyle(() => {
    const {intensity, motion, progress} = clock.get();
    const beat = findSlotBeat(clock.get(), slotIndex, RECENT_BEAT_COUNT);
    const age = beat ? (progress - beat.startProgress) / LIFETIME_BEATS : 1;
    if (age >= 1) {
      return {opacity: 0};
    }
    return {
      opacity:
        intensity * motion * Math.sqrt(beat.brightness) * (1 - age) ** 1.5,
      transform: [
        {scale: finalScale ** age},
        {rotate: `${DEGREES_PER_BEAT * beat.index}deg`},
      ],
    };
  });

  return (
    <Ring
      layout={layout}
      strokeWidth={STROKE_RATIO * radius}
      style={animatedStyle}
    />
  );
}
