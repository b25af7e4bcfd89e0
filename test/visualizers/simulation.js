import {INITIAL_CLOCK, advanceClock} from '../../src/services/beat/beatClock';

export const CHUNK_MS = 23;
// The frame clock has its own origin, unrelated to the audio clock's.
const FRAME_CLOCK_ORIGIN_MS = 987654;
const DEFAULT_OPTIONS = {
  intensity: 1,
  isLowPower: false,
  isReducedMotion: false,
};
const NO_BEAT = {
  lastBeatAt: 0,
  beatPeriodMs: null,
  lastOnsetAt: 0,
  onsetStrength: 0,
};

/** Returns one timing for each chunk, with the fields from `getFields(audioTimeMs)`. */
export const createTimings = (durationMs, getFields) =>
  Array.from({length: Math.floor(durationMs / CHUNK_MS)}, (_, index) => {
    const audioTimeMs = (index + 1) * CHUNK_MS;
    return {...NO_BEAT, audioTimeMs, ...getFields(audioTimeMs)};
  });

export const createTempoTimings = (durationMs, bpm) =>
  createTimings(durationMs, () => ({beatPeriodMs: 60000 / bpm}));

export const createOnsetTimings = (
  durationMs,
  onsetTimesMs,
  onsetStrength = 1,
) =>
  createTimings(durationMs, audioTimeMs => {
    const lastOnsetAt = onsetTimesMs.findLast(timeMs => timeMs <= audioTimeMs);
    return lastOnsetAt === undefined ? {} : {lastOnsetAt, onsetStrength};
  });

/** Pairs each timing with the time at which it reaches the UI thread. */
export const deliverTimings = (
  timings,
  getArrivalMs = audioTimeMs => audioTimeMs,
) =>
  timings.map(timing => ({
    timing,
    arrivalMs: getArrivalMs(timing.audioTimeMs),
  }));

/**
 * Runs the beat clock until the last delivery. Returns the clock of each drawn
 * frame and of each frame that starts a beat, both with their `timeMs`.
 */
export function simulateClock(
  deliveries,
  {refreshRateHz = 60, ...options} = {},
) {
  const frames = [];
  const beats = [];
  const clockOptions = {...DEFAULT_OPTIONS, ...options};
  let clock = INITIAL_CLOCK;
  let timing = null;
  let deliveryIndex = 0;
  for (
    let timeMs = 0;
    deliveryIndex < deliveries.length;
    timeMs += 1000 / refreshRateHz
  ) {
    while (deliveries[deliveryIndex]?.arrivalMs <= timeMs) {
      timing = deliveries[deliveryIndex++].timing;
    }
    const previousClock = clock;
    clock = advanceClock(
      clock,
      FRAME_CLOCK_ORIGIN_MS + timeMs,
      timing,
      clockOptions,
    );
    if (clock !== previousClock) {
      frames.push({...clock, timeMs});
    }
    if (clock.beatCount > previousClock.beatCount) {
      beats.push(frames.at(-1));
    }
  }
  return {frames, beats};
}

/** Returns the changes of `field` between consecutive `clocks`. */
export const getSteps = (clocks, field) =>
  clocks.slice(1).map((clock, index) => clock[field] - clocks[index][field]);

/** Returns the distance from `timeMs` to the nearest multiple of `periodMs`. */
export const getGridErrorMs = (timeMs, periodMs) =>
  Math.abs(timeMs - periodMs * Math.round(timeMs / periodMs));
