// Every stage after the resampler runs at this rate, so that the fitted
// weights hold for any device.
export const ANALYSIS_RATE = 44100;
export const HOP_SIZE = 512;
export const HOP_SECONDS = HOP_SIZE / ANALYSIS_RATE;
export const HOP_MS = 1000 * HOP_SECONDS;

// The 6 s window, less the four hops in which the first frames fill.
export const WINDOW_HOPS = 512;

export const convertBpmToLag = bpm => 60 / HOP_SECONDS / bpm;
export const convertLagToBpm = lag => 60 / HOP_SECONDS / lag;

/** Returns the coefficient of a one-pole low-pass filter updated every `stepSeconds`. */
export const getSmoothingFactor = (
  timeConstantSeconds,
  stepSeconds = HOP_SECONDS,
) => 1 - Math.exp(-stepSeconds / timeConstantSeconds);
