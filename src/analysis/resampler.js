import {ANALYSIS_RATE, HOP_SIZE} from './timeBase';

/**
 * Converts a stream to the analysis rate and passes it to `onChunk` one hop at
 * a time. Linear interpolation is enough: its aliases keep their timing.
 */
export function createResampler(sampleRate, onChunk) {
  const step = sampleRate / ANALYSIS_RATE;
  const output = new Float32Array(HOP_SIZE);
  let outputCount = 0;
  let previousSample = 0;
  // The position of the next output, in input samples after previousSample.
  let position = step;

  function pushChunk(chunk) {
    const {length} = chunk;
    for (let index = 0; index < length; index++) {
      const sample = chunk[index];
      for (; position <= 1; position += step) {
        output[outputCount++] =
          previousSample + position * (sample - previousSample);
        if (outputCount === HOP_SIZE) {
          outputCount = 0;
          onChunk(output);
        }
      }
      position -= 1;
      previousSample = sample;
    }
  }

  return {pushChunk};
}
