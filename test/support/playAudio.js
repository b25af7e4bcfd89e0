/* eslint-env jest */
import {SAMPLE_RATE} from '../../dev/audio/signals';

const CHUNK_MS = 100;

/** Sends `samples` through a fake AudioSource and advances the fake timers in step. */
export function playAudio(audioSource, samples, sampleRate = SAMPLE_RATE) {
  const chunkLength = (sampleRate * CHUNK_MS) / 1000;
  for (let offset = 0; offset < samples.length; offset += chunkLength) {
    audioSource.emitChunk(
      samples.subarray(offset, offset + chunkLength),
      sampleRate,
    );
    jest.advanceTimersByTime(CHUNK_MS);
  }
}
