export const EPSILON = 1e-12;

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export const convertDbToAmplitude = decibels => 10 ** (decibels / 20);
export const convertDbToPower = decibels => 10 ** (decibels / 10);

export function computeMean(values) {
  const {length} = values;
  let sum = 0;
  for (let index = 0; index < length; index++) {
    sum += values[index];
  }
  return sum / length;
}

export function computeStandardDeviation(values) {
  const {length} = values;
  const mean = computeMean(values);
  let sum = 0;
  for (let index = 0; index < length; index++) {
    const deviation = values[index] - mean;
    sum += deviation * deviation;
  }
  return Math.sqrt(sum / length);
}

export function findMaxIndex(
  values,
  firstIndex = 0,
  lastIndex = values.length - 1,
) {
  let maxIndex = firstIndex;
  for (let index = firstIndex + 1; index <= lastIndex; index++) {
    if (values[index] > values[maxIndex]) {
      maxIndex = index;
    }
  }
  return maxIndex;
}

/** Reads `values` at a fractional `index` by linear interpolation, and 0 beyond the end. */
export function interpolateAt(values, index) {
  const lowerIndex = index | 0;
  if (lowerIndex + 1 >= values.length) {
    return 0;
  }
  const lower = values[lowerIndex];
  return lower + (index - lowerIndex) * (values[lowerIndex + 1] - lower);
}

/** Returns the offset from `peak`, within ±0.5, of the vertex of the parabola through three points. */
export const getParabolicOffset = (left, peak, right) =>
  clamp(
    (0.5 * (right - left)) / Math.max(2 * peak - left - right, EPSILON),
    -0.5,
    0.5,
  );

/** Returns `value` modulo `period`, in [-period / 2, period / 2]. */
export const wrapAroundZero = (value, period) =>
  value - period * Math.round(value / period);

/** Multiplies `weights` with as many `values`, from `startIndex` on, and sums the products. */
export function computeDotProduct(weights, values, startIndex = 0) {
  const {length} = weights;
  let sum = 0;
  for (let index = 0; index < length; index++) {
    sum += weights[index] * values[startIndex + index];
  }
  return sum;
}
