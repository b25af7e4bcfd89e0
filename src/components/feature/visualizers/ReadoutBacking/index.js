import {COLORS} from '../../../../constants/theme';
import {Glow} from '../Glow';

const STOPS = [
  [0, COLORS.background, 0.92],
  [0.5, COLORS.background, 0.88],
  [0.65, COLORS.background, 0.68],
  [0.8, COLORS.background, 0.3],
  [0.92, COLORS.background, 0.06],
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
