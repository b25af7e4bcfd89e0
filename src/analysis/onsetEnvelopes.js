import {createRingBuffer} from './ringBuffer';
import {GROUP_COUNT, createGroupFlux, createLoudnessFlux} from './spectralFlux';
import {WINDOW_HOPS, getSmoothingFactor} from './timeBase';

// The first frames rise from an empty buffer, which is no onset.
const SETTLING_HOPS = 3;
const MEAN_SMOOTHING = getSmoothingFactor(0.6);
const VARIANCE_SMOOTHING = getSmoothingFactor(0.45);
// Keeps the ripple of a steady tone from being scaled up to unit variance.
const VARIANCE_FLOOR = 0.01;
// Low instruments mark the beat more often than high ones do.
const BEAT_WEIGHTS = [0.25, 0.25, 0.17, 0.1, 0.09, 0.14];

/**
 * Keeps the last 6 s of the onset envelopes: each band group's flux as a running
 * standard score, their weighted sum, and the loudness flux for timing.
 */
export function createOnsetEnvelopes() {
  const groupFlux = createGroupFlux();
  const loudnessFlux = createLoudnessFlux();
  const means = new Float64Array(GROUP_COUNT);
  const variances = new Float64Array(GROUP_COUNT);
  const groups = Array.from(means, () => createRingBuffer(WINDOW_HOPS));
  const combined = createRingBuffer(WINDOW_HOPS);
  const timing = createRingBuffer(WINDOW_HOPS);
  let hopCount = -SETTLING_HOPS;

  /** Appends one hop and returns its loudness flux. */
  function pushBands(bandPowers, floorPower) {
    const groupFluxes = groupFlux.computeFlux(bandPowers, floorPower);
    const flux = loudnessFlux.computeFlux(bandPowers);
    hopCount++;
    if (hopCount <= 0) {
      return 0;
    }
    const meanSmoothing = Math.max(MEAN_SMOOTHING, 1 / hopCount);
    const varianceSmoothing = Math.max(VARIANCE_SMOOTHING, 1 / hopCount);
    let weightedSum = 0;
    for (let group = 0; group < GROUP_COUNT; group++) {
      means[group] += meanSmoothing * (groupFluxes[group] - means[group]);
      const deviation = groupFluxes[group] - means[group];
      variances[group] +=
        varianceSmoothing * (deviation * deviation - variances[group]);
      const standardScore =
        deviation / Math.sqrt(variances[group] + VARIANCE_FLOOR);
      groups[group].pushValue(standardScore);
      weightedSum += BEAT_WEIGHTS[group] * standardScore;
    }
    combined.pushValue(weightedSum);
    timing.pushValue(flux);
    return flux;
  }

  return {pushBands, groups, combined, timing};
}
