import {BIN_COUNT, FFT_SIZE, RECTANGULAR_WINDOW, createFft} from './fft';
import {EPSILON, computeMean} from './math';
import {HOP_SECONDS, WINDOW_HOPS} from './timeBase';

const HIGH_PASS_HZ = 1;

/** Returns the power response, per bin, of a band-pass filter for an onset envelope. */
export const createPassBand = lowPassHz =>
  Float64Array.from({length: BIN_COUNT}, (_, bin) => {
    const hz = bin / FFT_SIZE / HOP_SECONDS;
    return Math.exp(-((hz / lowPassHz) ** 2)) / (1 + (HIGH_PASS_HZ / hz) ** 4);
  });

/**
 * Returns the root of the share of the window that overlaps itself at `lag`.
 * Dividing by it once levels the noise across lags; twice, the peaks.
 */
export const getOverlapTaper = lag => Math.sqrt(1 - lag / WINDOW_HOPS);

/** Computes autocorrelations as the transform of a power spectrum (Wiener–Khinchin). */
export function createAutocorrelator() {
  const fft = createFft();
  const signal = new Float64Array(FFT_SIZE);
  const powers = new Float64Array(BIN_COUNT);
  const powerSums = new Float64Array(BIN_COUNT);

  /** Adds the filtered spectrum of `envelope` to powerSums, scaled to unit energy. */
  function addSpectrum(envelope, passBand) {
    const mean = computeMean(envelope);
    for (let hop = 0; hop < WINDOW_HOPS; hop++) {
      signal[hop] = envelope[hop] - mean;
    }
    signal.fill(0, WINDOW_HOPS);
    fft.computePowers(signal, RECTANGULAR_WINDOW, powers);
    let energy = EPSILON;
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      energy += powers[bin] * passBand[bin];
    }
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      powerSums[bin] += (powers[bin] * passBand[bin]) / energy;
    }
  }

  function transformSpectrum() {
    for (let bin = 1; bin < BIN_COUNT; bin++) {
      signal[bin] = powerSums[bin];
      signal[FFT_SIZE - bin] = powerSums[bin];
    }
    // The FFT returns magnitudes. This offset makes every output positive, so
    // subtracting it afterwards restores the sign.
    const offset = 2 * BIN_COUNT * computeMean(powerSums) + EPSILON;
    signal[0] = offset;
    fft.computePowers(signal, RECTANGULAR_WINDOW, powers);
    const correlation = new Float64Array(WINDOW_HOPS);
    for (let lag = 0; lag < WINDOW_HOPS; lag++) {
      correlation[lag] =
        (Math.sqrt(powers[lag]) / offset - 1) / getOverlapTaper(lag);
    }
    return correlation;
  }

  /**
   * Returns the mean autocorrelation of `envelopes`, each filtered by its entry
   * of `passBands`. It is 1 at lag 0. Yields after each envelope.
   */
  function* computeAutocorrelation(envelopes, passBands) {
    powerSums.fill(0);
    for (let index = 0; index < envelopes.length; index++) {
      addSpectrum(envelopes[index], passBands[index]);
      yield;
    }
    return transformSpectrum();
  }

  return {computeAutocorrelation};
}
