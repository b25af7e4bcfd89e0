import {
  collectEvidence,
  computeConfidence,
  getSteadinessFactor,
  measurePeak,
  predictChanceLevel,
} from './confidence';
import {chooseOctave} from './octave';
import {refineLag} from './refineLag';
import {createTempoPosterior} from './tempoPosterior';
import {getCandidateBpm, scoreCandidates} from './tempoScores';
import {createTickFeedbackDetector} from './tickFeedback';
import {convertBpmToLag, convertLagToBpm} from './timeBase';
import {isClearEstimate, isSameTempo} from './updateRule';

// Factors on the chance level. A candidate that earlier windows helped to pick
// may only repeat their error, and replacing a number needs the most proof.
const CHANGED_MUSIC_FACTOR = 0.7;
const SAME_MUSIC_FACTOR = 3;
const JUMP_FACTOR = 40;
const FEEDBACK_FACTOR = 1e4;
// Each unclear estimate raises the jump factor to this power, so that a stale number gives way.
const JUMP_DECAY = 0.8;

/** Turns each measured window into a tempo and its confidence. */
export function createTempoEstimator(range, weights) {
  const posterior = createTempoPosterior();
  const {detectFeedback} = createTickFeedbackDetector();
  let isFirstWindow = true;
  let lastClearBpm = null;
  let jumpFactor = 1;

  function getContextFactor(bpm, hasMusicChanged) {
    if (hasMusicChanged) {
      return CHANGED_MUSIC_FACTOR;
    }
    if (isFirstWindow) {
      return 1;
    }
    // A tempo that crosses 80 or 160 changes octave but is the same pulse.
    const isSamePulse = [bpm / 2, bpm, 2 * bpm].some(octave =>
      isSameTempo(octave, lastClearBpm),
    );
    return SAME_MUSIC_FACTOR * (isSamePulse ? 1 : jumpFactor);
  }

  function estimateTempo(measurement) {
    const {correlation} = measurement;
    const {candidate, logOdds, hasMusicChanged} = posterior.pickCandidate(
      scoreCandidates(correlation, weights.metreTemplates),
    );
    if (hasMusicChanged) {
      lastClearBpm = null;
      jumpFactor = 1;
    }
    const lag = refineLag(
      measurement,
      convertBpmToLag(getCandidateBpm(candidate)),
    );
    const bpm = chooseOctave({
      bpm: convertLagToBpm(lag),
      measurement,
      displayedBpm: lastClearBpm,
      range,
    });

    const peak = measurePeak(correlation, lag);
    const evidence = collectEvidence(measurement, {
      lag: convertBpmToLag(bpm),
      peak,
      logOdds,
    });
    const contextFactor = detectFeedback(measurement, bpm)
      ? FEEDBACK_FACTOR
      : getContextFactor(bpm, hasMusicChanged);
    const chanceLevel =
      predictChanceLevel(evidence, weights.chanceLevel) *
      getSteadinessFactor(measurement) *
      contextFactor;
    const confidence = computeConfidence(peak, chanceLevel);

    isFirstWindow = false;
    if (isClearEstimate(confidence)) {
      lastClearBpm = bpm;
      jumpFactor = JUMP_FACTOR;
    } else {
      jumpFactor **= JUMP_DECAY;
    }
    return {bpm, confidence, peak, evidence};
  }

  return {estimateTempo};
}
