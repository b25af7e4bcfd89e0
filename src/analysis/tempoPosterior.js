import {computeMean, findMaxIndex} from './math';
import {CANDIDATE_COUNT} from './tempoScores';

// How far a tempo drifts between two estimates, in candidates of 0.58% each.
const DRIFT_KERNEL = [0.04, 0.11, 0.22, 0.26, 0.22, 0.11, 0.04];
const DRIFT_RADIUS = (DRIFT_KERNEL.length - 1) / 2;
const SWITCH_PROBABILITY = 0.05;
// Below 1, because consecutive windows overlap and repeat each other's errors.
const PRIOR_EXPONENT = 0.7;
// The music has changed when the previous tempo's log-likelihood falls this far.
const CHANGE_SCORE_DROP = 8.7;
// Part of an earlier, higher score is kept, so that a crossfade counts as one fall.
const SCORE_RETENTION = 0.9;
// Candidates within 3% of each other count as one tempo.
const PEAK_RADIUS = 5;
const MAX_LOG_ODDS = 9;

const getNeighbours = (values, index, radius) =>
  Array.from(
    {length: 2 * radius + 1},
    (_, offset) =>
      values[(index - radius + offset + CANDIDATE_COUNT) % CANDIDATE_COUNT],
  );

function getPrior(posterior, candidate) {
  let drifted = 0;
  for (let offset = 0; offset < DRIFT_KERNEL.length; offset++) {
    const source =
      (candidate - DRIFT_RADIUS + offset + CANDIDATE_COUNT) % CANDIDATE_COUNT;
    drifted += DRIFT_KERNEL[offset] * posterior[source];
  }
  return (
    ((1 - SWITCH_PROBABILITY) * drifted +
      SWITCH_PROBABILITY / CANDIDATE_COUNT) **
    PRIOR_EXPONENT
  );
}

/** Carries the candidates' probabilities, and no audio, from one window to the next. */
export function createTempoPosterior() {
  let posterior = new Float64Array(CANDIDATE_COUNT).fill(1 / CANDIDATE_COUNT);
  let bestCandidate = 0;
  let bestScore = 0;

  function pickCandidate(scores) {
    const meanScore = computeMean(scores);
    const remainingScore =
      Math.max(...getNeighbours(scores, bestCandidate, DRIFT_RADIUS)) -
      meanScore;
    const hasMusicChanged = bestScore - remainingScore > CHANGE_SCORE_DROP;
    if (hasMusicChanged) {
      posterior.fill(1 / CANDIDATE_COUNT);
      bestScore = 0;
    }
    const weights = scores.map(
      (score, candidate) => Math.exp(score) * getPrior(posterior, candidate),
    );
    const totalWeight = CANDIDATE_COUNT * computeMean(weights);
    posterior = weights.map(weight => weight / totalWeight);
    bestCandidate = findMaxIndex(posterior);
    bestScore = Math.max(
      scores[bestCandidate] - meanScore,
      SCORE_RETENTION * bestScore,
    );

    const probability = getNeighbours(
      posterior,
      bestCandidate,
      PEAK_RADIUS,
    ).reduce((sum, value) => sum + value);
    const logOdds = Math.min(
      MAX_LOG_ODDS,
      Math.log(probability / Math.max(1 - probability, 0)),
    );
    return {candidate: bestCandidate, logOdds, hasMusicChanged};
  }

  return {pickCandidate};
}
