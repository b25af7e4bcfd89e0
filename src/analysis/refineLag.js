import {findMaxIndex, getParabolicOffset} from './math';
import {LAST_BEAT_LAG, getBeatLags} from './tempoScores';

const SEARCH_RADIUS_HOPS = 2;
// Keeps one flat, noisy peak from pulling the lag away from its candidate.
const CANDIDATE_WEIGHT = 0.002;
// From this peak height on, noise matters less than the rounding of onsets to hops.
const NOISE_FREE_PEAK = 0.65;
const SHARPENING = 0.4;

/** Emphasises sharp onsets, which are timed more precisely than slow ones. */
const sharpenPeaks = correlation =>
  correlation.map(
    (value, lag) =>
      value -
      SHARPENING * ((correlation[lag - 1] ?? 0) + (correlation[lag + 1] ?? 0)),
  );

/**
 * Refines a beat lag by parabolic interpolation of the peak at each multiple.
 * A peak n beats away gives the lag n times as precisely, so the vertices are
 * averaged with weights of (n × curvature)².
 */
export function refineLag({correlation, timingCorrelation}, candidateLag) {
  const isNoiseFree = getBeatLags(timingCorrelation).some(
    value => value > NOISE_FREE_PEAK,
  );
  const values = isNoiseFree ? timingCorrelation : sharpenPeaks(correlation);
  let weightSum = CANDIDATE_WEIGHT;
  let lag = candidateLag;
  for (let multiple = 1; multiple * lag < LAST_BEAT_LAG; multiple++) {
    const expectedIndex = Math.round(multiple * lag);
    const index = findMaxIndex(
      values,
      expectedIndex - SEARCH_RADIUS_HOPS,
      expectedIndex + SEARCH_RADIUS_HOPS,
    );
    const [left, peak, right] = values.subarray(index - 1, index + 2);
    if (peak >= Math.max(0, left, right)) {
      const vertex = index + getParabolicOffset(left, peak, right);
      const weight = (multiple * (2 * peak - left - right)) ** 2;
      weightSum += weight;
      lag += (weight / weightSum) * (vertex / multiple - lag);
    }
  }
  return lag;
}
