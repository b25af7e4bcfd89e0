import {EPSILON, clamp, convertDbToAmplitude} from './math';
import {HOP_SECONDS, getSmoothingFactor} from './timeBase';

const TARGET_RMS = convertDbToAmplitude(-18);
const MAX_SLEW_DB_PER_SECOND = 3;
const MAX_STEP = convertDbToAmplitude(MAX_SLEW_DB_PER_SECOND * HOP_SECONDS);
const MIN_GAIN = 0.5;
const MAX_GAIN = 16;
// Long enough to span a beat, short enough to keep ahead of the slew limit.
const LEVEL_SMOOTHING = getSmoothingFactor(0.7);

export function createAutoGain() {
  let meanPower = 0;

  const autoGain = {
    gain: 1,
    inputRms: 0,
    measureInput(hopPower) {
      meanPower += LEVEL_SMOOTHING * (hopPower - meanPower);
      autoGain.inputRms = Math.sqrt(meanPower);
    },
    adjustGain() {
      const {gain, inputRms} = autoGain;
      const targetGain = clamp(
        TARGET_RMS / (inputRms + EPSILON),
        MIN_GAIN,
        MAX_GAIN,
      );
      autoGain.gain = clamp(targetGain, gain / MAX_STEP, gain * MAX_STEP);
    },
  };
  return autoGain;
}
