import {roundBpm} from '../../utils/bpm';

const WINDOW_MS = 120000;
const MIN_ESTIMATE_COUNT = 3;
const NEW_PIECE_RATIO = 0.04;
const STEADY_TOLERANCE_BPM = 1;

/**
 * Returns `trend` extended by one clear estimate, `{timeMs, bpm}`. A null
 * `trend` or a jump of over 4% starts a new piece.
 */
export function addTrendPoint(trend, point) {
  const previousBpm = trend?.points[trend.points.length - 1].bpm;
  if (
    !trend ||
    Math.abs(point.bpm - previousBpm) > NEW_PIECE_RATIO * previousBpm
  ) {
    return {startBpm: point.bpm, estimateCount: 1, points: [point]};
  }
  const recentPoints = trend.points.filter(
    ({timeMs}) => point.timeMs - timeMs <= WINDOW_MS,
  );
  return {
    startBpm: trend.startBpm,
    estimateCount: trend.estimateCount + 1,
    points: [...recentPoints, point],
  };
}

export const isTrendReady = trend =>
  trend !== null &&
  trend.estimateCount >= MIN_ESTIMATE_COUNT &&
  trend.points.length > 1;

/** Returns the change since the piece began, or 0 while it is within tolerance. */
export function getDriftBpm({startBpm, points}) {
  const driftBpm = roundBpm(points[points.length - 1].bpm - startBpm);
  return Math.abs(driftBpm) <= STEADY_TOLERANCE_BPM ? 0 : driftBpm;
}
