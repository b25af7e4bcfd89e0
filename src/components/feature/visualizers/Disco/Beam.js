import {useAnimatedStyle} from 'react-native-reanimated';
import {Defs, Path} from 'react-native-svg';
import {COLORS} from '../../../../constants/theme';
import {Sprite} from '../Sprite';
import {useLinearGradient} from '../gradients';
import {projectColumn} from './reflectionGeometry';

const BITMAP_LENGTH = 240;
const STOPS = [
  [0, COLORS.peach, 1],
  [0.5, COLORS.accent, 0.5],
  [1, COLORS.accent, 0.1],
];

/** The ray from the ball to one spot of `column`. */
export function Beam({clock, ball, column, spotIndex}) {
  const {index, wallDistance} = column;
  const {x: spotX, y: spotY, radius: spotRadius} = column.spots[spotIndex];
  const gradient = useLinearGradient(STOPS);

  const animatedStyle = useAnimatedStyle(() => {
    const {intensity, flash} = clock.get();
    const {columnX, stretch, edgeFade} = projectColumn(
      clock.get(),
      index,
      wallDistance,
    );
    const x = columnX + spotX * stretch * stretch;
    const y = spotY * stretch;
    return {
      opacity: intensity * edgeFade * (0.25 + 0.4 * flash),
      transform: [
        {translateX: x / 2},
        {translateY: y / 2},
        {rotate: `${Math.atan2(y, x)}rad`},
        {scaleX: Math.hypot(x, y) / BITMAP_LENGTH},
      ],
    };
  });

  return (
    <Sprite
      x={ball.x}
      y={ball.y}
      width={BITMAP_LENGTH}
      height={2 * spotRadius}
      style={animatedStyle}>
      <Defs>{gradient.definition}</Defs>
      <Path
        d={`M${-BITMAP_LENGTH / 2} 0l${BITMAP_LENGTH} ${-spotRadius}v${2 * spotRadius}Z`}
        fill={gradient.url}
      />
    </Sprite>
  );
}
