const MIN_CLEAR_CONFIDENCE = 0.5;
const SMOOTHING_RANGE_BPM = 1.5;
const CANDIDATE_WEIGHT = 0.3;
const SAME_TEMPO_TOLERANCE = 0.04;

export const isClearEstimate = confidence => confidence >= MIN_CLEAR_CONFIDENCE;

/** Returns the BPM to display after a clear estimate; `displayedBpm` is null before the first. */
export function getNextDisplayedBpm(displayedBpm, candidateBpm) {
  const isSmallChange =
    displayedBpm !== null &&
    Math.abs(candidateBpm - displayedBpm) < SMOOTHING_RANGE_BPM;
  return isSmallChange
    ? displayedBpm + CANDIDATE_WEIGHT * (candidateBpm - displayedBpm)
    : candidateBpm;
}

/** Returns whether showing `bpm` would refine `displayedBpm`, which may be null, rather than replace it. */
export const isSameTempo = (bpm, displayedBpm) =>
  displayedBpm !== null &&
  Math.abs(bpm / displayedBpm - 1) <= SAME_TEMPO_TOLERANCE;
