import {FFT_SIZE, HANN_WINDOW, createFft} from './fft';
import {EPSILON, clamp} from './math';
import {ANALYSIS_RATE} from './timeBase';

export const BAND_COUNT = 64;

const MAX_FREQUENCY_HZ = 11000;
const DISPLAY_FLOOR_DB = -72;
const DISPLAY_CEILING_DB = -12;
// The bin power of a full-scale sine under a Hann window.
const FULL_SCALE_POWER = (FFT_SIZE / 4) ** 2;

/** Returns the first bin of each band, then the end bin: log-spaced, at least one bin wide. */
function computeBandEdges() {
  const endBin = Math.round((MAX_FREQUENCY_HZ * FFT_SIZE) / ANALYSIS_RATE);
  const edges = new Uint16Array(BAND_COUNT + 1);
  edges[0] = 1;
  for (let band = 0; band < BAND_COUNT; band++) {
    const startBin = edges[band];
    const ratio = (endBin / startBin) ** (1 / (BAND_COUNT - band));
    edges[band + 1] = Math.max(startBin + 1, Math.round(startBin * ratio));
  }
  return edges;
}

/** Reduces a frame to the power of 64 bands, relative to full scale. */
export function createBandSpectrum() {
  const fft = createFft();
  const edges = computeBandEdges();
  const binPowers = new Float64Array(edges[BAND_COUNT]);
  const bandPowers = new Float64Array(BAND_COUNT);
  const displayLevels = new Float32Array(BAND_COUNT);

  function computeBandPowers(frameSamples) {
    fft.computePowers(frameSamples, HANN_WINDOW, binPowers);
    let bin = edges[0];
    for (let band = 0; band < BAND_COUNT; band++) {
      const endBin = edges[band + 1];
      let power = 0;
      while (bin < endBin) {
        power += binPowers[bin++];
      }
      bandPowers[band] = power / FULL_SCALE_POWER;
    }
    return bandPowers;
  }

  function getDisplayLevels(gain) {
    for (let band = 0; band < BAND_COUNT; band++) {
      const levelDb = 10 * Math.log10(bandPowers[band] * gain * gain + EPSILON);
      displayLevels[band] = clamp(
        (levelDb - DISPLAY_FLOOR_DB) / (DISPLAY_CEILING_DB - DISPLAY_FLOOR_DB),
        0,
        1,
      );
    }
    return displayLevels;
  }

  return {computeBandPowers, getDisplayLevels};
}
