/**
 * Hashes two integers to [0, 1). Each `channel` is an independent value for the
 * same `seed`. With no generator state, a view gets the same values every frame.
 */
export function getRandom(seed, channel) {
  'worklet';
  const value = Math.sin(seed * 91.3458 + channel * 47.853 + 1) * 47453.5453;
  return value - Math.floor(value);
}

export function getRandomBetween(min, max, seed, channel) {
  'worklet';
  return min + (max - min) * getRandom(seed, channel);
}
