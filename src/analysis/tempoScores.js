import {
  EPSILON,
  computeDotProduct,
  computeStandardDeviation,
  interpolateAt,
} from './math';
import {convertBpmToLag} from './timeBase';

// The candidates span one octave, which lies inside every BPM range. Each one
// also stands for its half and its double, so the last adjoins the first.
export const PREFERRED_MIN_BPM = 80;
export const CANDIDATE_COUNT = 120;

// The lags at which a candidate is tested, in beats. Lags in one row share a weight.
const LAG_MULTIPLES = [
  [1 / 4, 3 / 4],
  [1 / 3, 2 / 3],
  [1 / 2],
  [1],
  [4 / 3, 5 / 3],
  [3 / 2],
  [2],
  [5 / 2, 7 / 2],
  [3],
  [4],
  [5, 7],
  [6],
  [8],
];
// After the lags come the candidate's position in the octave, and a constant.
const FEATURE_COUNT = LAG_MULTIPLES.length + 2;

// Shorter lags lie on the peak at lag 0, and longer ones overlap too little.
const FIRST_BEAT_LAG = 10;
export const LAST_BEAT_LAG = 400;

export const getBeatLags = correlation =>
  correlation.subarray(FIRST_BEAT_LAG, LAST_BEAT_LAG);

export const getCandidateBpm = index =>
  PREFERRED_MIN_BPM * 2 ** (index / CANDIDATE_COUNT);

/** Returns FEATURE_COUNT values per candidate. Scaling by the spread lets soft music score like loud music. */
export function computeCandidateFeatures(correlation) {
  const spread = computeStandardDeviation(getBeatLags(correlation)) + EPSILON;
  const features = new Float64Array(CANDIDATE_COUNT * FEATURE_COUNT);
  let featureIndex = 0;
  for (let candidate = 0; candidate < CANDIDATE_COUNT; candidate++) {
    const lag = convertBpmToLag(getCandidateBpm(candidate));
    for (const multiples of LAG_MULTIPLES) {
      let sum = 0;
      for (const multiple of multiples) {
        sum += interpolateAt(correlation, multiple * lag);
      }
      features[featureIndex++] = sum / spread;
    }
    features[featureIndex++] = (2 * candidate) / CANDIDATE_COUNT - 1;
    features[featureIndex++] = 1;
  }
  return features;
}

/** Returns each candidate's log-likelihood, summed over the metre templates. */
export function scoreCandidates(correlation, templates) {
  const features = computeCandidateFeatures(correlation);
  return new Float64Array(CANDIDATE_COUNT).map((_, candidate) => {
    let likelihood = 0;
    for (const template of templates) {
      likelihood += Math.exp(
        computeDotProduct(template, features, candidate * FEATURE_COUNT),
      );
    }
    return Math.log(likelihood);
  });
}
