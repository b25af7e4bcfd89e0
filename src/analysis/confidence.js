import {measureBeatStrength} from './beatProfile';
import {EPSILON, computeMean, interpolateAt} from './math';
import {getBeatLags} from './tempoScores';

const PEAK_MULTIPLES = [1, 2, 3, 4];
const MIN_APERIODIC_SHARE = 0.1;

/** Returns the autocorrelation's mean, and its highest peak within four beats of `lag` each. */
export const measurePeak = (correlation, lag) => ({
  peak: Math.max(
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
  aperiodicity: Math.log(Math.max(1 - peak, MIN_APERIODIC_SHARE)),
  beatStrength: measureBeatStrength(measurement.beatEnvelope, lag),
  pitchPersistence: measurement.pitchPersistence,
  // A few loud events line up by accident more easily than many.
  burstiness: measurement.burstiness,
  // The flux of noise is unrelated from hop to hop; a note's onset spans several.
  onsetWidth: measurement.correlation[2],
  // Syllables swell more slowly than notes.
  swellWidth: measurement.timingCorrelation[3],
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
 * Computes (peak − mean) / (peak + ε). The envelope is normalised to unit
 * variance plus an offset c, which adds c² to its autocorrelation at every lag.
 * c puts the mean at `chanceLevel`, so a peak that rises by as much scores 0.5.
 */
export function computeConfidence(autocorrelation, chanceLevel) {
  const squaredOffset = chanceLevel - autocorrelation.mean;
  const peak = autocorrelation.peak + squaredOffset;
  const mean = autocorrelation.mean + squaredOffset;
  return peak > mean ? (peak - mean) / (peak + EPSILON) : 0;
}
