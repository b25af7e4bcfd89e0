import {captureMicrophone} from './microphone';
import {playLoop} from './playLoop';
import {
  renderClickTrack,
  renderGroove,
  renderNoise,
  renderSilence,
} from './signals';

const LOOP_BEATS = 8;
const SOURCE_KEYS = ['source', 'bpm', 'fileSamples'];

const LOOP_RENDERERS = {
  click: ({bpm}) => renderClickTrack({bpm, seconds: (LOOP_BEATS * 60) / bpm}),
  groove: ({bpm}) => renderGroove({bpm, seconds: (LOOP_BEATS * 60) / bpm}),
  // Longer than the analysis window, so that the loop has no period of its own.
  noise: () => renderNoise({seconds: 13}),
  silence: () => renderSilence({seconds: 1}),
  file: ({fileSamples}) => fileSamples ?? renderSilence({seconds: 1}),
};

/** An AudioSource that plays the source selected in `controls`. */
export function createAudioSource(controls) {
  let abortController = null;
  let unsubscribe = null;
  let interruptListener = null;

  async function playSelectedSource(onChunk) {
    abortController?.abort();
    abortController = new AbortController();
    const state = controls.getState();

    function forwardChunk(samples, sampleRate) {
      const {isStalled, isInterrupted} = controls.getState();
      if (!isStalled) {
        interruptListener?.(isInterrupted);
        onChunk(samples, sampleRate);
      }
    }

    if (state.source === 'microphone') {
      await captureMicrophone(forwardChunk, abortController.signal);
    } else {
      playLoop(
        LOOP_RENDERERS[state.source](state),
        forwardChunk,
        abortController.signal,
      );
    }
  }

  return {
    start(onChunk) {
      unsubscribe = controls.subscribe(changes => {
        if (SOURCE_KEYS.some(key => key in changes)) {
          // The app treats a source that fails to start as a stall.
          playSelectedSource(onChunk).catch(() => {});
        }
      });
      return playSelectedSource(onChunk);
    },
    stop() {
      unsubscribe();
      abortController.abort();
    },
    onInterrupt(listener) {
      interruptListener = listener;
      return () => {
        interruptListener = null;
      };
    },
  };
}
