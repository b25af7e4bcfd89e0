export const MIN_CLEAR_CONFIDENCE = 0.5;

const SMOOTHING_RANGE_BPM = 1.5;
const CANDIDATE_WEIGHT = 0.3;

/** Returns the BPM to display after a clear estimate; `displayedBpm` is null before the first. */
export function getNextDisplayedBpm(displayedBpm, candidateBpm) {
  const isSmallChange =
    displayedBpm !== null &&
    Math.abs(candidateBpm - displayedBpm) < SMOOTHING_RANGE_BPM;
  return isSmallChange
    ? displayedBpm + CANDIDATE_WEIGHT * (candidateBpm - displayedBpm)
    : candidateBpm;
}
