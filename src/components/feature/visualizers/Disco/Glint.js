import {useAnimatedStyle} from 'react-native-reanimated';
import {Circle, Defs, Path} from 'react-native-svg';
import {COLORS} from '../../../../constants/theme';
import {Sprite} from '../Sprite';
import {getGlowStops, useRadialGradient} from '../gradients';
import {getRandom, getRandomBetween} from '../random';

// The radius of each glint at its peak, relative to the ball's.
const SIZE_RATIOS = [0.85, 0.5];
export const GLINT_COUNT = SIZE_RATIOS.length;

const TWIST_DEGREES = 30;
const STAR_RADIUS = 40;
const STAR_PATH =
  'M0 -40C1 -2 2 -1 40 0C2 1 1 2 0 40C-1 2 -2 1 -40 0C-2 -1 -1 -2 0 -40Z';
const HALO_STOPS = getGlowStops(COLORS.text);

/** A star that appears on another part of the ball on each beat. */
export function Glint({clock, ball, glintIndex}) {
  const {x, y, radius} = ball;
  const peakScale = (SIZE_RATIOS[glintIndex] * radius) / STAR_RADIUS;
  const halo = useRadialGradient(HALO_STOPS);

  const animatedStyle = useAnimatedStyle(() => {
    const {beatCount, intensity, pulse} = clock.get();
    if (pulse === 0) {
      return {opacity: 0};
    }
    const angle =
      2 * Math.PI * (getRandom(beatCount, 30) + glintIndex / GLINT_COUNT);
    const distance =
      radius * getRandomBetween(0.5, 0.92, beatCount, 31 + glintIndex);
    return {
      opacity: Math.sqrt(intensity),
      transform: [
        {translateX: distance * Math.cos(angle)},
        {translateY: distance * Math.sin(angle)},
        {rotate: `${TWIST_DEGREES * (1 - pulse)}deg`},
        {scale: peakScale * pulse ** 0.7},
      ],
    };
  });

  return (
    <Sprite
      x={x}
      y={y}
      width={2 * STAR_RADIUS}
      height={2 * STAR_RADIUS}
      style={animatedStyle}>
      <Defs>{halo.definition}</Defs>
      <Circle r={STAR_RADIUS / 2} fill={halo.url} />
      <Path d={STAR_PATH} fill={COLORS.text} />
    </Sprite>
  );
}
