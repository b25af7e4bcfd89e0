/** Returns the initial opacity of the thin shapes that `beat` emits. */
export function getEmittedOpacity({intensity, motion}, beat) {
  'worklet';
  return intensity * motion * Math.sqrt(beat.brightness);
}

/** Returns the opacity of the shapes that replace them while nothing moves. */
export function getRestingOpacity({intensity, motion, flash}) {
  'worklet';
  return (1 - motion) * Math.sqrt(intensity) * (0.7 + 0.3 * flash);
}
