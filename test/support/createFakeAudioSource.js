import {SAMPLE_RATE} from '../../dev/audio/signals';

/** An AudioSource that a test drives. `calls` lists each 'start' and 'stop'. */
export function createFakeAudioSource() {
  let chunkListener = null;
  let interruptListener = null;

  const source = {
    calls: [],
    isCapturing: false,
    start(onChunk) {
      source.calls.push('start');
      source.isCapturing = true;
      chunkListener = onChunk;
    },
    stop() {
      source.calls.push('stop');
      source.isCapturing = false;
    },
    onInterrupt(listener) {
      interruptListener = listener;
      return () => {
        interruptListener = null;
      };
    },
    emitChunk(samples, sampleRate = SAMPLE_RATE) {
      if (source.isCapturing) {
        chunkListener(samples, sampleRate);
      }
    },
    emitInterrupt(isInterrupted) {
      if (source.isCapturing) {
        interruptListener?.(isInterrupted);
      }
    },
  };
  return source;
}
