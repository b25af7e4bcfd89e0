import {getSmoothingFactor} from './math';

const MEAN_TIME_CONSTANT_SECONDS = 1;
const PEAK_TIME_CONSTANT_SECONDS = 3;
const MIN_INTERVAL_MS = 100;
const THRESHOLD_RATIO = 1.6;
const THRESHOLD_OFFSET = 0.1;

/** Picks the distinct peaks of the spectral flux, for the visualizers. */
export function createOnsetPicker(hopSeconds) {
  const meanSmoothing = getSmoothingFactor(
    hopSeconds,
    MEAN_TIME_CONSTANT_SECONDS,
  );
  const peakDecay =
    1 - getSmoothingFactor(hopSeconds, PEAK_TIME_CONSTANT_SECONDS);
  let hopCount = 0;
  let meanFlux = 0;
  let peakFlux = 0;
  let previousFlux = 0;

  const picker = {
    lastOnsetAt: 0,
    onsetStrength: 0,
    pushFlux(flux, timeMs) {
      const isOnset =
        flux < previousFlux &&
        previousFlux > THRESHOLD_RATIO * meanFlux + THRESHOLD_OFFSET &&
        timeMs - picker.lastOnsetAt >= MIN_INTERVAL_MS;
      if (isOnset) {
        picker.lastOnsetAt = timeMs;
        picker.onsetStrength = previousFlux / peakFlux;
      }
      hopCount++;
      meanFlux += Math.max(meanSmoothing, 1 / hopCount) * (flux - meanFlux);
      peakFlux = Math.max(flux, peakFlux * peakDecay);
      previousFlux = flux;
    },
  };
  return picker;
}
