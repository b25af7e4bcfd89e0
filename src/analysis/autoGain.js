import {EPSILON, clamp, convertDbToAmplitude} from './math';
import {HOP_SECONDS, getSmoothingFactor} from './timeBase';

const TARGET_RMS = convertDbToAmplitude(-18);
const MAX_SLEW_DB_PER_SECOND = 3;
const MAX_STEP = convertDbToAmplitude(MAX_SLEW_DB_PER_SECOND * HOP_SECONDS);
const MIN_GAIN = 0.5;
const MAX_GAIN = 16;
// Long enough to span a beat, short enough to keep ahead of the slew limit.
const LEVEL_SMOOTHING = getSmoothingFactor(0.7);

/** Moves a gain toward the value that brings the input to the target level. */
export function createAutoGain() {
  let meanPower = 0;
  let gain = 1;

  const getInputRms = () => Math.sqrt(meanPower);

  function measureInput(hopPower) {
    meanPower += LEVEL_SMOOTHING * (hopPower - meanPower);
  }

  function adjustGain() {
    const targetGain = clamp(
      TARGET_RMS / (getInputRms() + EPSILON),
      MIN_GAIN,
      MAX_GAIN,
    );
    gain = clamp(targetGain, gain / MAX_STEP, gain * MAX_STEP);
  }

  return {measureInput, adjustGain, getInputRms, getGain: () => gain};
}
