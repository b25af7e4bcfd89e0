import {getSmoothingFactor} from './timeBase';

export const PHASE_COUNT = 24;

const MEMORY_SMOOTHING = getSmoothingFactor(3);
// From the start of a sound to the end of the frame in which its flux peaks.
const ONSET_LATENCY_HOPS = 1.2;

/** Reads one beat's `values` at an integer `phase`, which may be up to a beat out of range. */
export const getPhaseValue = (values, phase) =>
  values[(phase + PHASE_COUNT) % PHASE_COUNT];

/**
 * Averages `envelope` over its beats, recent ones first. Index p holds the
 * onsets that came p / PHASE_COUNT of a beat before the envelope's end.
 */
export function computeBeatProfile(envelope, lag) {
  const profile = new Float64Array(PHASE_COUNT);
  const step = PHASE_COUNT / lag;
  let position = ONSET_LATENCY_HOPS * step;
  let weight = PHASE_COUNT * MEMORY_SMOOTHING;
  for (let hop = envelope.length - 1; hop >= 0; hop--) {
    const phase = position | 0;
    const value = weight * envelope[hop];
    const upperShare = value * (position - phase);
    profile[phase % PHASE_COUNT] += value - upperShare;
    profile[(phase + 1) % PHASE_COUNT] += upperShare;
    position += step;
    weight -= MEMORY_SMOOTHING * weight;
  }
  return profile;
}

/** Returns `profile` in playing order, starting from a beat at `phase`. */
export const alignProfile = (profile, phase) =>
  profile.map((_, offset) => getPhaseValue(profile, phase - offset));

/** Returns how strongly the recent onsets gather at one phase of the beat. */
export function measureBeatStrength(envelope, lag) {
  const profile = computeBeatProfile(envelope, lag);
  // An onset between two phases is split across both.
  return Math.max(
    ...profile.map(
      (value, phase) => (value + getPhaseValue(profile, phase + 1)) / 2,
    ),
  );
}
