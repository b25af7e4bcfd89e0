export const EPSILON = 1e-12;

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export const convertDbToAmplitude = decibels => 10 ** (decibels / 20);

/** Returns the coefficient of a one-pole low-pass filter updated every `stepSeconds`. */
export const getSmoothingFactor = (stepSeconds, timeConstantSeconds) =>
  1 - Math.exp(-stepSeconds / timeConstantSeconds);

/** Reads `values` at a fractional `index` by linear interpolation. */
export function interpolateAt(values, index) {
  const lowerIndex = Math.floor(index);
  const lower = values[lowerIndex];
  return lower + (index - lowerIndex) * (values[lowerIndex + 1] - lower);
}

export const convertDbToPower = decibels => 10 ** (decibels / 10);
