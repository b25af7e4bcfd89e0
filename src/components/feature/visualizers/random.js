/**
 * Hashes two integers to [0, 1). Without generator state, a view can derive its
 * look for a beat again on every frame.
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
