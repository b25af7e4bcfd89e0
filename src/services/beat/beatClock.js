import {INITIAL_SCHEDULER, advanceScheduler} from './beatScheduler';
import {easeToward, stepToward} from './easing';
import {getBrightnessLimit} from './flashLimiter';

// 10 ms halves a 120 Hz display to 60 fps without halving a 90 Hz one to 45.
const MIN_FRAME_INTERVAL_MS = 10;
const LOW_POWER_MIN_FRAME_INTERVAL_MS = 30;
// After a longer gap between frames the picture continues instead of jumping.
const MAX_DELTA_MS = 100;
// Paces the animations while there is no BPM.
const DEFAULT_PERIOD_MS = 400;
const PULSE_DECAY_BEATS = 0.3;
const FLASH_DECAY_BEATS = 0.4;
const REDUCED_MOTION_FLASH_EASE_MS = 160;
// The part of a beat's progress that is released as a push right after it.
const SURGE_BEATS = 0.3;
const SURGE_DECAY_MS = 130;
const FADE_MS = 500;

export const RECENT_BEAT_COUNT = 5;

export const INITIAL_CLOCK = {
  scheduler: INITIAL_SCHEDULER,
  frameTimeMs: -Infinity,
  beatFrameTimeMs: -Infinity,
  pendingSurge: 0,
  flashEnvelope: 0,

  // The visualizers read the fields below.
  deltaMs: 0,
  beatCount: 0,
  // Newest first; each is {index, startProgress, strength, brightness}.
  recentBeats: [],
  // Continuous animation time, in beats.
  progress: 0,
  // 0–1, peaks on every beat. It drives size and position only.
  pulse: 0,
  // 0–1, peaks on every beat within the flash limit. It drives brightness.
  flash: 0,
  // 0–1, fades to 0 at rest and with reduce motion.
  motion: 0,
  // 0–1, the overall brightness for the listening status.
  intensity: 0,
};

function advanceEnvelopes(clock, deltaMs, timing, options) {
  'worklet';
  const periodMs = timing?.beatPeriodMs ?? DEFAULT_PERIOD_MS;
  const isMoving = timing !== null && !options.isReducedMotion;
  const fadeStep = deltaMs / FADE_MS;
  const motion = stepToward(clock.motion, isMoving ? 1 : 0, fadeStep);
  const pendingSurge = easeToward(
    clock.pendingSurge,
    0,
    deltaMs,
    SURGE_DECAY_MS,
  );
  const pulse = easeToward(
    clock.pulse,
    0,
    deltaMs,
    PULSE_DECAY_BEATS * periodMs,
  );
  const steadyBeats = ((1 - SURGE_BEATS) * deltaMs) / periodMs;
  const surgeBeats = clock.pendingSurge - pendingSurge;
  return {
    motion,
    pendingSurge,
    intensity: stepToward(clock.intensity, options.intensity, fadeStep),
    progress: clock.progress + motion * (steadyBeats + surgeBeats),
    pulse: Math.min(pulse, motion),
    flashEnvelope: easeToward(
      clock.flashEnvelope,
      0,
      deltaMs,
      FLASH_DECAY_BEATS * periodMs,
    ),
  };
}

function startBeat(clock, strength) {
  'worklet';
  const intervalMs = clock.frameTimeMs - clock.beatFrameTimeMs;
  const brightness = Math.min(strength, getBrightnessLimit(intervalMs));
  const beat = {
    index: clock.beatCount,
    startProgress: clock.progress,
    strength,
    brightness,
  };
  return {
    ...clock,
    beatFrameTimeMs: clock.frameTimeMs,
    beatCount: clock.beatCount + 1,
    recentBeats: [beat].concat(clock.recentBeats).slice(0, RECENT_BEAT_COUNT),
    pendingSurge: clock.pendingSurge + SURGE_BEATS,
    pulse: Math.max(clock.pulse, Math.min(strength, clock.motion)),
    flashEnvelope: Math.max(clock.flashEnvelope, brightness),
  };
}

/**
 * Returns the clock for the frame at `frameTimeMs`, or the same `clock` when
 * the frame is skipped. `timing` comes from selectTiming and is null at rest.
 * `options` is {intensity, isLowPower, isReducedMotion}.
 */
export function advanceClock(clock, frameTimeMs, timing, options) {
  'worklet';
  const intervalMs = frameTimeMs - clock.frameTimeMs;
  const minIntervalMs = options.isLowPower
    ? LOW_POWER_MIN_FRAME_INTERVAL_MS
    : MIN_FRAME_INTERVAL_MS;
  if (intervalMs < minIntervalMs) {
    return clock;
  }

  const deltaMs = Math.min(intervalMs, MAX_DELTA_MS);
  const scheduler =
    timing === null
      ? INITIAL_SCHEDULER
      : advanceScheduler(clock.scheduler, timing, frameTimeMs, deltaMs);
  const advanced = {
    ...clock,
    ...advanceEnvelopes(clock, deltaMs, timing, options),
    scheduler,
    frameTimeMs,
    deltaMs,
  };
  const next = scheduler.dueBeat
    ? startBeat(advanced, scheduler.dueBeat.strength)
    : advanced;
  next.flash = options.isReducedMotion
    ? easeToward(
        clock.flash,
        next.flashEnvelope,
        deltaMs,
        REDUCED_MOTION_FLASH_EASE_MS,
      )
    : next.flashEnvelope;
  return next;
}

/**
 * Beats take turns in a pool of `slotCount` views. Returns the latest beat
 * assigned to `slotIndex`, or undefined before its first.
 */
export function findSlotBeat(clock, slotIndex, slotCount) {
  'worklet';
  return clock.recentBeats.find(beat => beat.index % slotCount === slotIndex);
}
