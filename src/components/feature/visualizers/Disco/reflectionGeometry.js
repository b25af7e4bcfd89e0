import {getRandom, getRandomBetween} from '../random';
import {createRange} from '../range';
import {getRotation} from './rotation';

const COLUMN_COUNT = 8;
const SPOTS_PER_COLUMN = 8;
// A column enters and leaves the screen at this angle from the wall's normal.
const MAX_AZIMUTH = 0.8;
// Spot sizes are relative to the layout's radius.
const MIN_SPOT_RATIO = 0.045;
const MAX_SPOT_RATIO = 0.08;
const MAX_SPOT_OFFSET_RATIO = 0.09;

/**
 * Returns the columns of light spots as they fall on the wall straight behind
 * the ball. Each `y` is relative to the ball's centre.
 */
export function createColumns(layout, ball) {
  const maxSpotRadius = MAX_SPOT_RATIO * layout.radius;
  const maxOffsetX = MAX_SPOT_OFFSET_RATIO * layout.radius;
  const wallDistance =
    (layout.width / 2 + maxSpotRadius + maxOffsetX) / Math.tan(MAX_AZIMUTH);
  const height = layout.bottom;
  const rowPitch = (height - 2 * maxSpotRadius) / SPOTS_PER_COLUMN;

  return createRange(COLUMN_COUNT).map(index => {
    const spots = createRange(SPOTS_PER_COLUMN).map(row => {
      const seed = index * SPOTS_PER_COLUMN + row;
      const rowOffset = (index % 2) / 2 + getRandomBetween(0.1, 0.4, seed, 40);
      return {
        x: getRandomBetween(-maxOffsetX, maxOffsetX, seed, 44),
        y: maxSpotRadius + (row + rowOffset) * rowPitch - ball.y,
        radius:
          layout.radius *
          getRandomBetween(MIN_SPOT_RATIO, MAX_SPOT_RATIO, seed, 41),
        opacity: getRandomBetween(0.55, 1, seed, 42),
        isTinted: getRandom(seed, 43) < 0.45,
      };
    });
    return {
      index,
      spots,
      wallDistance,
      width: 2 * (maxSpotRadius + maxOffsetX),
      height,
    };
  });
}

/**
 * A ray at `azimuth` meets the wall at x = distance × tan(azimuth), and travels
 * 1 / cos(azimuth) times as far as at the centre. That factor is the same for a
 * whole column, so one transform projects all of its spots.
 */
export function projectColumn(clock, columnIndex, wallDistance) {
  'worklet';
  const sweep =
    (getRotation(clock) / (2 * MAX_AZIMUTH) +
      (columnIndex + 0.5) / COLUMN_COUNT) %
    1;
  const azimuth = MAX_AZIMUTH * (2 * sweep - 1);
  return {
    columnX: wallDistance * Math.tan(azimuth),
    stretch: 1 / Math.cos(azimuth),
    // Hides the jump from one edge of the screen to the other.
    edgeFade: Math.min(1, 12 * Math.min(sweep, 1 - sweep)),
  };
}
