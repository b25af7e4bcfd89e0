import {measureBeatStrength} from './beatProfile';
import {EPSILON, clamp, computeMean, interpolateAt} from './math';
import {getBeatLags} from './tempoScores';

const PEAK_MULTIPLES = [1, 2, 3, 4];
const MIN_APERIODIC_SHARE = 0.15;
// Below this span the width only reflects a hum's ripple, and above it, speech.
const MIN_ONSET_WIDTH = 0.4;
const MAX_ONSET_WIDTH = 0.66;
// Shares of the loudness. Music moves by more on both time scales; hiss and hum do not.
const STEADY_FLUX_DEVIATION = 0.03;
const STEADY_BLOCK_CHANGE = 0.12;
const STEADINESS_EXPONENT = 16;

/** Returns the height of the highest peak at one to four times `lag`, and the autocorrelation's mean. */
export const measurePeak = (correlation, lag) => ({
  height: Math.max(
    ...PEAK_MULTIPLES.map(multiple =>
      interpolateAt(correlation, multiple * lag),
    ),
  ),
  mean: computeMean(getBeatLags(correlation)),
});

/** Collects what, besides the peak's height, tells a real beat from a chance one. */
export const collectEvidence = (measurement, {lag, peak, logOdds}) => ({
  intercept: 1,
  logOdds,
  // Only the part of the envelope that does not repeat can correlate by chance.
  aperiodicity: Math.log(Math.max(1 - peak.height, MIN_APERIODIC_SHARE)),
  beatStrength: measureBeatStrength(measurement.beatEnvelope, lag),
  pitchPersistence: measurement.pitchPersistence,
  // A few loud events line up by accident more easily than many.
  burstiness: Math.log(
    (measurement.fluxDeviation + EPSILON) / (measurement.fluxMean + EPSILON),
  ),
  // The flux of noise is unrelated from hop to hop; a note's onset spans several.
  onsetWidth: clamp(
    measurement.correlation[2],
    MIN_ONSET_WIDTH,
    MAX_ONSET_WIDTH,
  ),
  // Syllables swell more slowly than notes.
  swellWidth: Math.max(0, measurement.timingCorrelation[3]),
});

/** Returns the peak height that a wrong tempo would reach with this `evidence`. */
export const predictChanceLevel = (evidence, weights) =>
  Math.exp(
    Object.keys(weights).reduce(
      (sum, name) => sum + weights[name] * evidence[name],
      0,
    ),
  );

/**
 * Returns a factor on the chance level that is 1 for music and large for a
 * steady sound. A hum beats against the hop rate with perfect periodicity.
 */
export function getSteadinessFactor({loudness, fluxDeviation, blockChange}) {
  const steadiness = Math.max(
    (STEADY_FLUX_DEVIATION * loudness) / (fluxDeviation + EPSILON),
    (STEADY_BLOCK_CHANGE * loudness) / (blockChange + EPSILON),
  );
  return Math.max(1, steadiness) ** STEADINESS_EXPONENT;
}

/**
 * Computes (peak − mean) / (peak + ε). The envelope is normalised to unit
 * variance plus an offset c, which adds c² to its autocorrelation at every lag.
 * c puts the mean at `chanceLevel`, so a peak that rises by as much scores 0.5.
 */
export function computeConfidence(measuredPeak, chanceLevel) {
  const squaredOffset = chanceLevel - measuredPeak.mean;
  const peak = measuredPeak.height + squaredOffset;
  const mean = measuredPeak.mean + squaredOffset;
  return peak > mean ? (peak - mean) / (peak + EPSILON) : 0;
}
