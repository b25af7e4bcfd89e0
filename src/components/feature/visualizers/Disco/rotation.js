const BEATS_PER_TURN = 56;

/** Returns the angle, in radians, that the ball and its reflections share. */
export function getRotation(clock) {
  'worklet';
  return (2 * Math.PI * clock.progress) / BEATS_PER_TURN;
}
