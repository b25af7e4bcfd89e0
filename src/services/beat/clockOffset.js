// Long enough to contain a promptly delivered chunk, and short enough to follow
// clock drift and lost samples.
const WINDOW_MS = 1500;

export const INITIAL_CLOCK_OFFSET = {
  offsetMs: Infinity,
  windowMinimumMs: Infinity,
  windowEndMs: -Infinity,
};

/**
 * Estimates `offsetMs`, the frame clock minus the audio clock. Delivery delay
 * only ever adds to the observed difference, so the estimate is its minimum
 * over the current and the previous window.
 */
export function updateClockOffset(estimate, frameTimeMs, audioTimeMs) {
  'worklet';
  const observedMs = frameTimeMs - audioTimeMs;
  const windowMinimumMs = Math.min(estimate.windowMinimumMs, observedMs);
  if (frameTimeMs >= estimate.windowEndMs) {
    return {
      offsetMs: windowMinimumMs,
      windowMinimumMs: observedMs,
      windowEndMs: frameTimeMs + WINDOW_MS,
    };
  }
  return {
    offsetMs: Math.min(estimate.offsetMs, observedMs),
    windowMinimumMs,
    windowEndMs: estimate.windowEndMs,
  };
}
