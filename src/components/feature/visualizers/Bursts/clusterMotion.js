import {findSlotBeat} from '../../../../services/beat/beatClock';
import {getEmittedOpacity} from '../opacity';
import {getRandom, getRandomBetween} from '../random';

// Two bursts overlap, and each is made of clusters of a few sparks, so that
// over a hundred sparks need only CLUSTER_COUNT animated views.
const BURST_COUNT = 2;
const CLUSTERS_PER_BURST = 14;
export const CLUSTER_COUNT = BURST_COUNT * CLUSTERS_PER_BURST;

// Distances are in units of the layout's radius.
const START_DISTANCE = 1;
const FALL_DISTANCE = 0.22;
// The radius at which a cluster is drawn at its bitmap's size.
const REFERENCE_RADIUS = 160;

/** Returns the style of a cluster, whose trajectory is seeded by its beat. */
export function getClusterStyle(clock, clusterIndex, radius) {
  'worklet';
  const burstIndex = Math.floor(clusterIndex / CLUSTERS_PER_BURST);
  const beat = findSlotBeat(clock, burstIndex, BURST_COUNT);
  if (!beat || clock.motion === 0) {
    return {opacity: 0};
  }
  const seed = beat.index * CLUSTER_COUNT + clusterIndex;
  const lifetimeBeats = getRandomBetween(1.3, 1.9, seed, 0);
  const age = (clock.progress - beat.startProgress) / lifetimeBeats;
  if (age >= 1) {
    return {opacity: 0};
  }

  const sector = clusterIndex + getRandom(seed, 1);
  const angle =
    2 * Math.PI * (sector / CLUSTERS_PER_BURST + getRandom(beat.index, 2));
  const directionY = Math.sin(angle);
  // A portrait screen has more room above and below the readout than beside it.
  const range =
    getRandomBetween(0.25, 1, seed, 3) *
    (0.3 + 1.15 * directionY * directionY) *
    Math.sqrt(beat.strength);
  const travel = 1 - (1 - age) ** 2.5;
  const distance = START_DISTANCE + range * travel;
  const scale =
    (getRandomBetween(0.85, 1.15, seed, 4) * (0.8 + 0.55 * travel) * radius) /
    REFERENCE_RADIUS;
  return {
    opacity: getEmittedOpacity(clock, beat) * (1 - age * age),
    transform: [
      {translateX: radius * distance * Math.cos(angle)},
      {
        translateY:
          radius * (distance * directionY + FALL_DISTANCE * age * age),
      },
      {rotate: `${angle}rad`},
      {scale},
    ],
  };
}
