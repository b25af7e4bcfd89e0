import {getRandom, getRandomBetween} from '../random';
import {createRange} from '../range';

export const CLUSTER_SIZE = {width: 124, height: 104};

const SPARKS_PER_CLUSTER = 7;
const SPREAD = 76;
// Sparks fly toward +x and point away from an origin this far behind them.
const ORIGIN_DISTANCE = 190;

/** Returns a streak that has a round head at (x, y) and tapers to its tail. */
function buildStreakPath(x, y, length, headRadius) {
  const tailY = y - (length * y) / (ORIGIN_DISTANCE + x);
  return (
    `M${x - length} ${tailY}L${x} ${y - headRadius}` +
    `a${headRadius} ${headRadius} 0 0 1 0 ${2 * headRadius}Z`
  );
}

export function createSparks(clusterIndex) {
  return createRange(SPARKS_PER_CLUSTER).map(sparkIndex => {
    const seed = clusterIndex * SPARKS_PER_CLUSTER + sparkIndex;
    const laneIndex = (2 * sparkIndex + clusterIndex) % SPARKS_PER_CLUSTER;
    const x = getRandomBetween(-24, 48, seed, 10);
    const y =
      SPREAD * ((laneIndex + getRandom(seed, 11)) / SPARKS_PER_CLUSTER - 0.5);
    const length = getRandomBetween(10, 36, seed, 12);
    const headRadius = getRandomBetween(0.7, 1.7, seed, 13);
    return {x, y, path: buildStreakPath(x, y, length, headRadius)};
  });
}
