import {Circle, Defs} from 'react-native-svg';
import {COLORS} from '../../../../constants/theme';
import {Sprite} from '../Sprite';
import {useLinearGradient, useRadialGradient} from '../gradients';

const STROKE_STOPS = [
  [0.15, COLORS.orange],
  [0.85, COLORS.pink],
];
const DIAGONAL = {x1: '0%', y1: '0%', x2: '100%', y2: '100%'};
// The stroke's position between the centre (0) and the halo's edge (1).
const STROKE_OFFSET = 0.9;
const HALO_STOPS = [
  [0.76, COLORS.orange, 0],
  [0.85, COLORS.orange, 0.08],
  [STROKE_OFFSET, COLORS.orange, 0.3],
  [0.94, COLORS.orange, 0.08],
  [1, COLORS.orange, 0],
];

/** A glowing gradient ring around the readout. */
export function Ring({layout, strokeWidth, style}) {
  const {centerX, centerY, radius} = layout;
  const haloRadius = radius / STROKE_OFFSET;
  const stroke = useLinearGradient(STROKE_STOPS, DIAGONAL);
  const halo = useRadialGradient(HALO_STOPS);

  return (
    <Sprite
      x={centerX}
      y={centerY}
      width={2 * haloRadius}
      height={2 * haloRadius}
      style={style}>
      <Defs>
        {stroke.definition}
        {halo.definition}
      </Defs>
      <Circle r={haloRadius} fill={halo.url} />
      <Circle
        r={radius}
        fill="none"
        stroke={stroke.url}
        strokeWidth={strokeWidth}
      />
    </Sprite>
  );
}
