import {COLORS} from '../../../../constants/theme';
import {Glow} from '../Glow';

const STOPS = [
  [0, COLORS.background, 0.92],
  [0.55, COLORS.background, 0.88],
  [0.75, COLORS.background, 0.66],
  [0.87, COLORS.background, 0.26],
  [0.95, COLORS.background, 0.06],
  [1, COLORS.background, 0],
];

/** Dims whatever passes behind the number. */
export function ReadoutBacking({layout}) {
  const {centerX, centerY, radius} = layout;
  return (
    <Glow
      x={centerX}
      y={centerY}
      radiusX={1.2 * radius}
      radiusY={1.1 * radius}
      stops={STOPS}
    />
  );
}
