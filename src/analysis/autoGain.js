import {EPSILON, clamp, convertDbToAmplitude, getSmoothingFactor} from './math';

const TARGET_RMS = convertDbToAmplitude(-18);
const MAX_SLEW_DB_PER_SECOND = 3;
const MIN_GAIN = 0.5;
const MAX_GAIN = 16;
// Long enough to span a beat, short enough to keep ahead of the slew limit.
const LEVEL_TIME_CONSTANT_SECONDS = 0.7;

export function createAutoGain(hopSeconds) {
  const maxStep = convertDbToAmplitude(MAX_SLEW_DB_PER_SECOND * hopSeconds);
  const smoothing = getSmoothingFactor(hopSeconds, LEVEL_TIME_CONSTANT_SECONDS);
  let meanPower = 0;

  const autoGain = {
    gain: 1,
    inputRms: 0,
    measureInput(hopPower) {
      meanPower += smoothing * (hopPower - meanPower);
      autoGain.inputRms = Math.sqrt(meanPower);
    },
    adjustGain() {
      const {gain, inputRms} = autoGain;
      const targetGain = clamp(
        TARGET_RMS / (inputRms + EPSILON),
        MIN_GAIN,
        MAX_GAIN,
      );
      autoGain.gain = clamp(targetGain, gain / maxStep, gain * maxStep);
    },
  };
  return autoGain;
}
