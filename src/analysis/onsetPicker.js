import {LOUDNESS_EXPONENT} from './spectralFlux';
import {HOP_MS, getSmoothingFactor} from './timeBase';

const MEAN_SMOOTHING = getSmoothingFactor(1);
const PEAK_RELEASE = getSmoothingFactor(3);
const MIN_INTERVAL_MS = 100;
const THRESHOLD_RATIO = 1.6;
// A steady tone's flux ripples by up to this share of its loudness.
const RIPPLE_RATIO = 0.5;
// A peak is recognised one hop after its frame, which ends a hop after the sound.
const LATENCY_MS = 2 * HOP_MS;

/** Picks the distinct peaks of the loudness flux, for the visualizers. */
export function createOnsetPicker() {
  let hopCount = 0;
  let meanFlux = 0;
  let peakFlux = 0;
  let previousFlux = 0;
  let lastOnsetAt = 0;
  let onsetStrength = 0;

  function pushFlux(flux, inputRms, timeMs) {
    const rippleFlux = RIPPLE_RATIO * inputRms ** (2 * LOUDNESS_EXPONENT);
    const onsetAt = timeMs - LATENCY_MS;
    const isOnset =
      flux < previousFlux &&
      previousFlux > THRESHOLD_RATIO * meanFlux + rippleFlux &&
      onsetAt - lastOnsetAt >= MIN_INTERVAL_MS;
    if (isOnset) {
      lastOnsetAt = onsetAt;
      onsetStrength = previousFlux / peakFlux;
    }
    hopCount++;
    meanFlux += Math.max(MEAN_SMOOTHING, 1 / hopCount) * (flux - meanFlux);
    peakFlux = Math.max(flux, peakFlux * (1 - PEAK_RELEASE));
    previousFlux = flux;
  }

  return {
    pushFlux,
    getLastOnsetTime: () => lastOnsetAt,
    getOnsetStrength: () => onsetStrength,
  };
}
