import {useAnimatedStyle} from 'react-native-reanimated';
import {Circle, Defs} from 'react-native-svg';
import {COLORS} from '../../../../constants/theme';
import {Sprite} from '../Sprite';
import {useRadialGradient} from '../gradients';

const REST_SCALE = 1.28;
const BEAT_GROWTH = 0.27;
// Three bands. The disc covers the inner part and each beat uncovers more.
const STOPS = [
  [0.68, COLORS.orange, 0.55],
  [0.78, COLORS.orange, 0.36],
  [0.785, COLORS.orange, 0.29],
  [0.85, COLORS.orange, 0.24],
  [0.855, COLORS.orange, 0.15],
  [0.92, COLORS.orange, 0.12],
  [0.925, COLORS.pink, 0.06],
  [1, COLORS.pink, 0.03],
];

export function Corona({clock, layout, baseOpacity}) {
  const {centerX, centerY, radius} = layout;
  const gradient = useRadialGradient(STOPS);
  const animatedStyle = useAnimatedStyle(() => {
    const {intensity, flash, pulse} = clock.get();
    return {
      opacity: intensity * (baseOpacity + (1 - baseOpacity) * flash),
      transform: [{scale: REST_SCALE + BEAT_GROWTH * pulse}],
    };
  });

  return (
    <Sprite
      x={centerX}
      y={centerY}
      width={2 * radius}
      height={2 * radius}
      style={animatedStyle}>
      <Defs>{gradient.definition}</Defs>
      <Circle r={radius} fill={gradient.url} />
    </Sprite>
  );
}
