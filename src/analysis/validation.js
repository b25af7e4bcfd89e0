import {BPM_RANGES} from '../constants/bpmRanges';

const MIN_SAMPLE_RATE = 8000;
const MAX_SAMPLE_RATE = 384000;

export function validateOptions({sampleRate, bpmRange}) {
  if (
    !Number.isFinite(sampleRate) ||
    sampleRate < MIN_SAMPLE_RATE ||
    sampleRate > MAX_SAMPLE_RATE
  ) {
    throw new RangeError(
      `sampleRate must be a number from ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE}, received ${sampleRate}`,
    );
  }
  const rangeNames = Object.keys(BPM_RANGES);
  if (!rangeNames.includes(bpmRange)) {
    throw new RangeError(
      `bpmRange must be one of ${rangeNames.join(', ')}, received ${bpmRange}`,
    );
  }
}

export function validateSamples(samples) {
  if (samples?.[Symbol.toStringTag] !== 'Float32Array') {
    throw new TypeError('samples must be a Float32Array');
  }
}
