import {HOP_SIZE} from './framer';
import {EPSILON, convertDbToAmplitude, getSmoothingFactor} from './math';

const CEILING = convertDbToAmplitude(-1);
const METER_TIME_CONSTANT_SECONDS = 0.6;

/** Lowers the gain of any hop whose peak would exceed the ceiling, and meters the result. */
export function createLimiter(hopSeconds) {
  const smoothing = getSmoothingFactor(hopSeconds, METER_TIME_CONSTANT_SECONDS);
  const waveform = new Float32Array(HOP_SIZE);
  let limitedGain = 1;
  let outputPower = 0;

  function limitFrame({hopPower, hopPeak}, gain) {
    limitedGain = Math.min(gain, CEILING / (hopPeak + EPSILON));
    outputPower +=
      smoothing * (hopPower * limitedGain * limitedGain - outputPower);
  }

  function getWaveform(hopSamples) {
    for (let index = 0; index < HOP_SIZE; index++) {
      waveform[index] = hopSamples[index] * limitedGain;
    }
    return waveform;
  }

  return {limitFrame, getWaveform, getOutputRms: () => Math.sqrt(outputPower)};
}
