import LiveAudioStream from 'react-native-live-audio-stream';

import {decodePcm16} from './decodePcm16';

const SAMPLE_RATE = 44100;
const CHUNK_BYTE_COUNT = 2048;
// The one source on every Android phone with no gain control or noise suppression.
const ANDROID_VOICE_RECOGNITION_SOURCE = 6;
// The library has no interruption event. When a call or the system's privacy
// toggle takes the input, chunks continue as exact zeros, which a working
// microphone never delivers.
const INTERRUPTION_ZERO_COUNT = 2 * SAMPLE_RATE;

/** The native side reports no failure to start: the caller sees a stall. */
export function createAudioSource() {
  const interruptListeners = new Set();
  let activeSubscription = null;

  function start(onChunk) {
    let zeroCount = 0;
    let wasInterrupted = false;

    function detectInterruption(samples) {
      const isAllZeros = samples.every(sample => sample === 0);
      zeroCount = isAllZeros ? zeroCount + samples.length : 0;
      const isInterrupted = zeroCount >= INTERRUPTION_ZERO_COUNT;
      if (isInterrupted !== wasInterrupted) {
        wasInterrupted = isInterrupted;
        interruptListeners.forEach(listener => listener(isInterrupted));
      }
    }

    const subscription = LiveAudioStream.on('data', base64 => {
      const samples = decodePcm16(base64);
      detectInterruption(samples);
      // An interrupt listener may have called stop().
      if (subscription === activeSubscription) {
        onChunk(samples, SAMPLE_RATE);
      }
    });
    activeSubscription = subscription;

    LiveAudioStream.init({
      sampleRate: SAMPLE_RATE,
      channels: 1,
      bitsPerSample: 16,
      audioSource: ANDROID_VOICE_RECOGNITION_SOURCE,
      bufferSize: CHUNK_BYTE_COUNT,
    });
    LiveAudioStream.start();
  }

  function stop() {
    if (activeSubscription) {
      LiveAudioStream.stop();
      activeSubscription.remove();
      activeSubscription = null;
    }
  }

  function onInterrupt(listener) {
    interruptListeners.add(listener);
    return () => interruptListeners.delete(listener);
  }

  return {start, stop, onInterrupt};
}
