import {findSlotBeat} from '../../../../services/beat/beatClock';
import {getEmittedOpacity} from '../opacity';
import {getRandom, getRandomBetween} from '../random';

// Two bursts overlap, and each is made of clusters of a few sparks, so that
// over a hundred sparks need only CLUSTER_COUNT animated views.
const BURST_COUNT = 2;
const CLUSTERS_PER_BURST = 11;
export const CLUSTER_COUNT = BURST_COUNT * CLUSTERS_PER_BURST;

// Distances relative to the layout's radius.
const OVERSHOOT_RATIO = 0.15;
const FALL_RATIO = 0.22;
// The radius at which a cluster is drawn at its bitmap's size.
const REFERENCE_RADIUS = 160;

/** Returns the style of a cluster, whose trajectory is seeded by its beat. */
export function getClusterStyle(clock, clusterIndex, layout) {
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
  const {centerX, centerY, radius} = layout;
  const directionX = Math.cos(angle);
  const directionY = Math.sin(angle);
  // Clusters start on the readout's circle; the fastest pass the screen's edge.
  const edgeDistance = centerX * directionX ** 2 + centerY * directionY ** 2;
  const maxRange = edgeDistance - radius + OVERSHOOT_RATIO * radius;
  const range =
    maxRange * getRandomBetween(0.25, 1, seed, 3) * Math.sqrt(beat.strength);
  const travel = 1 - (1 - age) ** 2.5;
  const distance = radius + range * travel;
  const size = getRandomBetween(0.85, 1.15, seed, 4) * (0.8 + 0.55 * travel);
  return {
    opacity: getEmittedOpacity(clock, beat) * (1 - age ** 2),
    transform: [
      {translateX: distance * directionX},
      {translateY: distance * directionY + FALL_RATIO * radius * age ** 2},
      {rotate: `${angle}rad`},
      {scale: (size * radius) / REFERENCE_RADIUS},
    ],
  };
}
