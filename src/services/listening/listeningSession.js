import {createDetector} from '../../analysis';
import {DEFAULT_BPM_RANGE} from '../../constants/bpmRanges';
import {STATUS} from '../../constants/status';
import {
  MICROPHONE_STATE,
  createMicrophoneLifecycle,
} from './microphoneLifecycle';

// How often the gain figure and the warm-up countdown reach the store.
export const SUMMARY_INTERVAL_MS = 500;

// Shorter chunks would update the shared values more often than they are drawn.
const FRAME_INTERVAL_MS = 16;

const STATUS_BY_MICROPHONE_STATE = {
  [MICROPHONE_STATE.DENIED]: STATUS.DENIED,
  [MICROPHONE_STATE.OFF]: STATUS.PAUSED,
  [MICROPHONE_STATE.ON]: STATUS.WARMUP,
  [MICROPHONE_STATE.INTERRUPTED]: STATUS.INTERRUPTED,
};

/**
 * Connects the microphone to the detector. Slow results go to `onStatusChange`
 * and `onSummary`; per-frame results go to `subscribeToAnalysis` listeners.
 */
export function createListeningSession({
  audioSource,
  microphonePermission,
  appState,
  onStatusChange,
  onSummary,
}) {
  const analysisListeners = new Set();
  const lifecycle = createMicrophoneLifecycle({
    audioSource,
    microphonePermission,
    appState,
    onChunk: analyzeChunk,
    onStateChange: handleMicrophoneStateChange,
  });

  let bpmRange = DEFAULT_BPM_RANGE;
  let detector = null;
  let detectorSampleRate = null;
  let lastSummary = null;
  let nextFrameAudioTimeMs = 0;
  let startPromise = null;

  function handleMicrophoneStateChange(microphoneState) {
    // Dropping the detector also drops the only audio held in memory.
    detector = null;
    onStatusChange(STATUS_BY_MICROPHONE_STATE[microphoneState]);
  }

  function analyzeChunk(samples, sampleRate, isAfterStall) {
    // A window that spans a gap in the audio would give a wrong tempo.
    if (!detector || isAfterStall || sampleRate !== detectorSampleRate) {
      detector = createDetector({sampleRate, bpmRange});
      detectorSampleRate = sampleRate;
      nextFrameAudioTimeMs = 0;
      lastSummary = null;
    }
    detector.push(samples);
    const {state} = detector;
    if (isSummaryDue(state, lastSummary)) {
      lastSummary = createSummary(state);
      onSummary(lastSummary);
    }
    if (state.audioTimeMs >= nextFrameAudioTimeMs) {
      nextFrameAudioTimeMs = state.audioTimeMs + FRAME_INTERVAL_MS;
      analysisListeners.forEach(listener => listener(state));
    }
  }

  return {
    /** Requests the permission and starts capture. Later calls share the first. */
    start() {
      startPromise ??= lifecycle.start();
      return startPromise;
    },
    stop() {
      lifecycle.stop();
      startPromise = null;
      detector = null;
    },
    setPauseRequested: lifecycle.setPauseRequested,
    setBpmRange(nextBpmRange) {
      if (nextBpmRange !== bpmRange) {
        bpmRange = nextBpmRange;
        detector = null;
      }
    },
    subscribeToAnalysis(listener) {
      analysisListeners.add(listener);
      return () => {
        analysisListeners.delete(listener);
      };
    },
  };
}

const getIntervalIndex = ({elapsedMs}) =>
  Math.floor(elapsedMs / SUMMARY_INTERVAL_MS);

function isSummaryDue(state, lastSummary) {
  return (
    lastSummary === null ||
    state.status !== lastSummary.status ||
    state.estimateCount !== lastSummary.estimateCount ||
    state.isClipping !== lastSummary.isClipping ||
    getIntervalIndex(state) !== getIntervalIndex(lastSummary)
  );
}

function createSummary(state) {
  return {
    status: state.status,
    displayedBpm: state.displayedBpm,
    confidence: state.confidence,
    estimateCount: state.estimateCount,
    elapsedMs: state.elapsedMs,
    gain: state.gain,
    isClipping: state.isClipping,
  };
}
