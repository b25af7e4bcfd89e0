import {INITIAL_CLOCK_OFFSET, updateClockOffset} from './clockOffset';
import {stepToward} from './easing';

// A frame reaches the display about one refresh after its callback.
const DISPLAY_LATENCY_MS = 16;
// The largest change to one beat interval, as a fraction of the period.
const MAX_CORRECTION = 0.12;
// An older beat or onset would no longer be seen as part of its sound.
const MAX_LATENESS_MS = 200;
const MIN_ONSET_INTERVAL_MS = 180;
const MIN_ONSET_STRENGTH = 0.2;

// Every field that ends in `At` is a time on the audio clock, in milliseconds.
export const INITIAL_SCHEDULER = {
  clockOffset: INITIAL_CLOCK_OFFSET,
  audioTimeMs: 0,
  previousBeat: {dueAt: -Infinity, strength: 0, isPredicted: false},
  dueBeat: null,
};

function predictNextBeatAt(previousBeat, timing, audioNowMs) {
  'worklet';
  const {lastBeatAt, beatPeriodMs} = timing;
  const isContinuing =
    previousBeat.isPredicted &&
    audioNowMs - previousBeat.dueAt < 2 * beatPeriodMs;
  if (isContinuing) {
    const expectedAt = previousBeat.dueAt + beatPeriodMs;
    const nearestIndex = Math.round((expectedAt - lastBeatAt) / beatPeriodMs);
    return stepToward(
      expectedAt,
      lastBeatAt + nearestIndex * beatPeriodMs,
      MAX_CORRECTION * beatPeriodMs,
    );
  }
  const earliestAt = Math.max(
    previousBeat.dueAt + beatPeriodMs / 2,
    audioNowMs - MAX_LATENESS_MS,
  );
  const firstIndex = Math.ceil((earliestAt - lastBeatAt) / beatPeriodMs);
  return lastBeatAt + firstIndex * beatPeriodMs;
}

function findPredictedBeat(previousBeat, timing, audioNowMs, deltaMs) {
  'worklet';
  const dueAt = predictNextBeatAt(previousBeat, timing, audioNowMs);
  // Half a frame of lookahead selects the frame nearest to the beat.
  const isDue = dueAt <= audioNowMs + DISPLAY_LATENCY_MS + deltaMs / 2;
  return isDue ? {dueAt, strength: 1, isPredicted: true} : null;
}

function findOnsetBeat(previousBeat, timing, audioNowMs) {
  'worklet';
  const {lastOnsetAt, onsetStrength} = timing;
  const isDue =
    onsetStrength >= MIN_ONSET_STRENGTH &&
    lastOnsetAt - previousBeat.dueAt >= MIN_ONSET_INTERVAL_MS &&
    audioNowMs - lastOnsetAt <= MAX_LATENESS_MS;
  return isDue
    ? {dueAt: lastOnsetAt, strength: onsetStrength, isPredicted: false}
    : null;
}

/** Copies the fields that the scheduler reads out of the detector's mutable state. */
export function selectTiming(detectorState) {
  const {audioTimeMs, lastBeatAt, beatPeriodMs, lastOnsetAt, onsetStrength} =
    detectorState;
  return {audioTimeMs, lastBeatAt, beatPeriodMs, lastOnsetAt, onsetStrength};
}

/** Returns the next state, whose `dueBeat` is the beat of this frame or null. */
export function advanceScheduler(scheduler, timing, frameTimeMs, deltaMs) {
  'worklet';
  const {audioTimeMs} = timing;
  const hasRestarted = audioTimeMs < scheduler.audioTimeMs;
  const state = hasRestarted ? INITIAL_SCHEDULER : scheduler;
  const clockOffset = updateClockOffset(
    state.clockOffset,
    frameTimeMs,
    audioTimeMs,
  );
  const audioNowMs = frameTimeMs - clockOffset.offsetMs;
  const dueBeat =
    timing.beatPeriodMs === null
      ? findOnsetBeat(state.previousBeat, timing, audioNowMs)
      : findPredictedBeat(state.previousBeat, timing, audioNowMs, deltaMs);
  return {
    clockOffset,
    audioTimeMs,
    previousBeat: dueBeat ?? state.previousBeat,
    dueBeat,
  };
}
