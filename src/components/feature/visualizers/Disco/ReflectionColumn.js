import {useAnimatedStyle} from 'react-native-reanimated';
import {Circle, Defs} from 'react-native-svg';
import {COLORS} from '../../../../constants/theme';
import {Sprite} from '../Sprite';
import {useRadialGradient} from '../gradients';
import {projectColumn} from './reflectionGeometry';

const getSpotStops = color => [
  [0.3, color, 1],
  [0.48, color, 0.7],
  [0.66, COLORS.accent, 0.22],
  [1, COLORS.accent, 0],
];

export function ReflectionColumn({clock, ball, column}) {
  const {index, spots, wallDistance, width, height} = column;
  const centerOffsetY = height / 2 - ball.y;
  const plainGradient = useRadialGradient(getSpotStops(COLORS.peach));
  const tintedGradient = useRadialGradient(
    getSpotStops(index % 3 === 0 ? COLORS.accent : COLORS.pink),
  );

  const animatedStyle = useAnimatedStyle(() => {
    const {intensity, flash} = clock.get();
    const {columnX, stretch, edgeFade} = projectColumn(
      clock.get(),
      index,
      wallDistance,
    );
    return {
      opacity: intensity * edgeFade * (0.65 + 0.35 * flash),
      transform: [
        {translateX: columnX},
        // Moves the origin of the scaling to the height of the ball.
        {translateY: centerOffsetY * (stretch - 1)},
        // An oblique ray widens its spot by the same factor again.
        {scaleX: stretch * stretch},
        {scaleY: stretch},
      ],
    };
  });

  return (
    <Sprite
      x={ball.x}
      y={height / 2}
      width={width}
      height={height}

      style={animatedStyle}>
      <Defs>
        {plainGradient.definition}
        {tintedGradient.definition}
      </Defs>
      {spots.map(spot => (
        <Circle
          key={spot.y}
          cx={spot.x}
          cy={spot.y - centerOffsetY}
          r={spot.radius}
          fill={spot.isTinted ? tintedGradient.url : plainGradient.url}
          fillOpacity={spot.opacity}
        />
      ))}
    </Sprite>
  );
}
