import {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {Circle, Defs} from 'react-native-svg';
import {COLORS, MIRROR_COLORS} from '../../../../constants/theme';
import {AnimatedPath, PATH_UNITS_PER_POINT} from '../AnimatedPath';
import {Sprite} from '../Sprite';
import {useRadialGradient} from '../gradients';
import {buildFacetPaths} from './ballGeometry';
import {getRotation} from './rotation';

// The ball is redrawn only when its surface has moved this many points, which at
// a typical tempo is every second or third frame.
const REDRAW_DISTANCE = 0.7;
const SHADING_STOPS = [
  [0, COLORS.text, 0.25],
  [0.35, COLORS.text, 0],
  [0.4, COLORS.background, 0],
  [1, COLORS.background, 0.72],
];
const SHADING_GEOMETRY = {cx: '36%', cy: '34%', fx: '36%', fy: '34%', r: '72%'};

function Facets({paths, paletteIndex}) {
  const animatedProps = useAnimatedProps(() => ({
    d: paths.get()[paletteIndex],
  }));

  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill={MIRROR_COLORS[paletteIndex]}
    />
  );
}

export function Ball({clock, ball}) {
  const radius = ball.radius * PATH_UNITS_PER_POINT;
  const frame = {
    x: ball.x,
    y: ball.y,
    width: 2 * ball.radius,
    height: 2 * ball.radius,
    unitsPerPoint: PATH_UNITS_PER_POINT,
  };
  const shading = useRadialGradient(SHADING_STOPS, SHADING_GEOMETRY);

  const angleStep = REDRAW_DISTANCE / ball.radius;
  const rotation = useDerivedValue(
    () => angleStep * Math.round(getRotation(clock.get()) / angleStep),
  );
  const paths = useDerivedValue(() => buildFacetPaths(rotation.get(), radius));
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.sqrt(clock.get().intensity),
  }));

  return (
    <>
      <Sprite {...frame}>
        <Circle r={radius} fill={COLORS.background} />
      </Sprite>
      <Sprite {...frame} style={animatedStyle}>
        {MIRROR_COLORS.map((color, paletteIndex) => (
          <Facets key={color} paths={paths} paletteIndex={paletteIndex} />
        ))}
      </Sprite>
      <Sprite {...frame}>
        <Defs>{shading.definition}</Defs>
        <Circle r={radius} fill={shading.url} />
      </Sprite>
    </>
  );
}
