import {EPSILON, convertDbToAmplitude} from './math';
import {HOP_SIZE, getSmoothingFactor} from './timeBase';

const CEILING = convertDbToAmplitude(-1);
const METER_SMOOTHING = getSmoothingFactor(0.6);

/** Lowers the gain of any hop whose peak would exceed the ceiling, and meters the result. */
export function createLimiter() {
  const waveform = new Float32Array(HOP_SIZE);
  let limitedGain = 1;
  let outputPower = 0;

  function limitHop(hopPower, hopPeak, gain) {
    limitedGain = Math.min(gain, CEILING / (hopPeak + EPSILON));
    outputPower +=
      METER_SMOOTHING * (hopPower * limitedGain * limitedGain - outputPower);
  }

  function getWaveform(hopSamples) {
    for (let index = 0; index < HOP_SIZE; index++) {
      waveform[index] = hopSamples[index] * limitedGain;
    }
    return waveform;
  }

  return {limitHop, getWaveform, getOutputRms: () => Math.sqrt(outputPower)};
}
