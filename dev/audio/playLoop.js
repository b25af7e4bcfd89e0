import {SAMPLE_RATE} from './signals';

const CHUNK_LENGTH = 1024;
const TIMER_INTERVAL_MS = 10;

/** Sends `samples` to `onChunk` in a loop, in real time, until `signal` aborts. */
export function playLoop(samples, onChunk, signal) {
  const chunk = new Float32Array(CHUNK_LENGTH);
  const startTimeMs = performance.now();
  let sentCount = 0;

  const timer = setInterval(() => {
    const dueCount = ((performance.now() - startTimeMs) * SAMPLE_RATE) / 1000;
    while (sentCount + CHUNK_LENGTH <= dueCount && !signal.aborted) {
      for (let index = 0; index < CHUNK_LENGTH; index++) {
        chunk[index] = samples[(sentCount + index) % samples.length];
      }
      sentCount += CHUNK_LENGTH;
      onChunk(chunk, SAMPLE_RATE);
    }
  }, TIMER_INTERVAL_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
}
