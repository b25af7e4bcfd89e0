/** Moves `value` toward `target` exponentially, independent of the frame rate. */
export function easeToward(value, target, deltaMs, timeConstantMs) {
  'worklet';
  return target + (value - target) * Math.exp(-deltaMs / timeConstantMs);
}

/** Moves `value` toward `target` by `maxStep` at most. */
export function stepToward(value, target, maxStep) {
  'worklet';
  return Math.min(Math.max(target, value - maxStep), value + maxStep);
}
