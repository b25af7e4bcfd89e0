import {convertDbToAmplitude} from './math';

const LEVEL_DROP = convertDbToAmplitude(-8);
const MIN_SLOWDOWN = 0.0015;
const MAX_SLOWDOWN = 0.04;
const HISTORY_LENGTH = 3;

/**
 * Recognises the haptic tick heard through the microphone after the music has
 * stopped. It is far quieter than the music was, and because each tick is late
 * for the beat that fired it, the tempo sags. Music turned down keeps its tempo.
 */
export function createTickFeedbackDetector() {
  let history = [];

  function detectFeedback(bpm, onsetAmplitude) {
    const isFeedback = history.some(earlier => {
      const slowdown = 1 - bpm / earlier.bpm;
      return (
        onsetAmplitude < LEVEL_DROP * earlier.onsetAmplitude &&
        slowdown > MIN_SLOWDOWN &&
        slowdown < MAX_SLOWDOWN
      );
    });
    history = [...history, {bpm, onsetAmplitude}].slice(-HISTORY_LENGTH);
    return isFeedback;
  }

  return {detectFeedback};
}
