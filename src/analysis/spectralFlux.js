import {BAND_COUNT} from './bandSpectrum';
import {getSmoothingFactor} from './timeBase';

// The groups end at about 110, 280, 710, 1700, 4300 and 11000 Hz.
const GROUP_END_BANDS = [2, 6, 16, 32, 48, BAND_COUNT];
export const GROUP_COUNT = GROUP_END_BANDS.length;

// Stevens's power law for loudness.
export const LOUDNESS_EXPONENT = 0.3;
const LEVEL_SMOOTHING = getSmoothingFactor(0.11);
const PEAK_RELEASE = getSmoothingFactor(0.033);

/**
 * The flux that finds the beat. Each band's rise counts relative to that
 * band's recent level, so a quiet hi-hat weighs as much as a booming bass.
 */
export function createGroupFlux() {
  const meanPowers = new Float64Array(BAND_COUNT);
  const peakPowers = new Float64Array(BAND_COUNT);
  const groupFluxes = new Float64Array(GROUP_COUNT);
  let hopCount = 0;

  function computeFlux(bandPowers, floorPower) {
    hopCount++;
    const smoothing = Math.max(LEVEL_SMOOTHING, 1 / hopCount);
    let startBand = 0;
    for (let group = 0; group < GROUP_COUNT; group++) {
      const endBand = GROUP_END_BANDS[group];
      let flux = 0;
      for (let band = startBand; band < endBand; band++) {
        const power = bandPowers[band];
        let meanPower = meanPowers[band];
        meanPower += smoothing * (power - meanPower);
        meanPowers[band] = meanPower;
        // Rising above a decaying peak ignores the flutter of reverberation.
        const rise = power - peakPowers[band];
        if (rise > 0) {
          flux += rise / (meanPower + floorPower);
          peakPowers[band] = power;
        } else {
          peakPowers[band] += PEAK_RELEASE * rise;
        }
      }
      groupFluxes[group] = flux / (endBand - startBand);
      startBand = endBand;
    }
    return groupFluxes;
  }

  return {computeFlux};
}

/**
 * The flux that times the beat. With this compression and a difference
 * across two hops, an onset divides between two frames in proportion to its
 * position, so its time survives to a fraction of a hop.
 */
export function createLoudnessFlux() {
  let previousLoudness = new Float64Array(BAND_COUNT);
  let olderLoudness = new Float64Array(BAND_COUNT);

  function computeFlux(bandPowers) {
    const {pow} = Math;
    const reference = olderLoudness;
    let flux = 0;
    for (let band = 0; band < BAND_COUNT; band++) {
      const loudness = pow(bandPowers[band], LOUDNESS_EXPONENT);
      const rise = loudness - reference[band];
      if (rise > 0) {
        flux += rise;
      }
      reference[band] = loudness;
    }
    olderLoudness = previousLoudness;
    previousLoudness = reference;
    return flux;
  }

  return {computeFlux};
}
