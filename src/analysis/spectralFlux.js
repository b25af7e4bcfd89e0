import {BAND_COUNT} from './bandSpectrum';

const FLOOR_RATIO = 1e-4;

/** Sums the rises of the log-compressed bands against two frames back. */
export function createSpectralFlux() {
  let previous = new Float64Array(BAND_COUNT);
  let older = new Float64Array(BAND_COUNT);
  let frameCount = 0;

  function computeFlux(bandPowers, inputRms) {
    const floor = FLOOR_RATIO * inputRms * inputRms + 1e-14;
    let flux = 0;
    for (let band = 0; band < BAND_COUNT; band++) {
      const ratio = (bandPowers[band] + floor) / (older[band] + floor);
      if (ratio > 1) {
        flux += Math.log(ratio);
      }
    }
    const recycled = older;
    recycled.set(bandPowers);
    older = previous;
    previous = recycled;
    frameCount++;
    return frameCount > 3 ? flux / BAND_COUNT : 0;
  }

  return {computeFlux};
}
