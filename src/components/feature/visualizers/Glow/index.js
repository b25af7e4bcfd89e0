import {Circle, Defs} from 'react-native-svg';
import {Sprite} from '../Sprite';
import {useRadialGradient} from '../gradients';

// A soft gradient has no detail to lose, so a small bitmap is scaled up.
const BITMAP_RADIUS = 48;

export function Glow({x, y, radiusX, radiusY, stops, style}) {
  const gradient = useRadialGradient(stops);
  const transform = [
    {scaleX: radiusX / BITMAP_RADIUS},
    {scaleY: radiusY / BITMAP_RADIUS},
  ];

  return (
    <Sprite
      x={x}
      y={y}
      width={2 * BITMAP_RADIUS}
      height={2 * BITMAP_RADIUS}
      style={[{transform}, style]}>
      <Defs>{gradient.definition}</Defs>
      <Circle r={BITMAP_RADIUS} fill={gradient.url} />
    </Sprite>
  );
}
