import {createMonitoredCapture} from './audioSource';

const DEBOUNCE_MS = 300;

export const MICROPHONE_STATE = {
  DENIED: 'denied',
  OFF: 'off',
  ON: 'on',
  INTERRUPTED: 'interrupted',
};

// While capture is on: stream state → event → next stream state. The first
// stall gets one restart before it counts as an interruption.
const STREAM_TRANSITIONS = {
  running: {stall: 'restarted', mute: 'muted'},
  restarted: {chunk: 'running', stall: 'stalled', mute: 'muted'},
  stalled: {chunk: 'running', mute: 'muted'},
  muted: {unmute: 'running', stall: 'stalled'},
};

/**
 * The state machine that decides when the microphone is on. Every event sets
 * one input and calls `updateCapture`, the only function that acts on them.
 */
export function createMicrophoneLifecycle({
  audioSource,
  microphonePermission,
  appState,
  onChunk,
  onStateChange,
}) {
  const capture = createMonitoredCapture(audioSource, {
    onChunk: handleChunk,
    onStall: handleStall,
  });

  let isGranted = false;
  let isForeground = false;
  let isPauseRequested = false;
  let streamState = 'running';

  let state = null;
  let isCapturing = false;
  let debounceTimer = null;
  // Invalidates the results of permission calls that are still pending.
  let latestQueryId = 0;
  let unsubscribe = () => {};

  function getState() {
    if (!isGranted) {
      return MICROPHONE_STATE.DENIED;
    }
    if (!isCapturing) {
      return MICROPHONE_STATE.OFF;
    }
    return streamState === 'muted' || streamState === 'stalled'
      ? MICROPHONE_STATE.INTERRUPTED
      : MICROPHONE_STATE.ON;
  }

  function setCapturing(shouldCapture) {
    isCapturing = shouldCapture;
    streamState = 'running';
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(() => {
      debounceTimer = null;
      updateCapture();
    }, DEBOUNCE_MS);
    if (shouldCapture) {
      capture.start();
    } else {
      capture.stop();
    }
  }

  function updateCapture() {
    const isAllowed = isGranted && isForeground;
    const shouldCapture = isAllowed && !isPauseRequested;
    // Android freezes timers in the background, so that stop is never deferred.
    const isDeferred = isAllowed && debounceTimer !== null;
    if (shouldCapture !== isCapturing && !isDeferred) {
      setCapturing(shouldCapture);
    }
    if (getState() !== state) {
      state = getState();
      onStateChange(state);
    }
  }

  function applyStreamEvent(event) {
    streamState = STREAM_TRANSITIONS[streamState][event] ?? streamState;
    updateCapture();
  }

  function handleChunk(samples, sampleRate) {
    const isAfterStall = streamState !== 'running';
    applyStreamEvent('chunk');
    if (state === MICROPHONE_STATE.ON) {
      onChunk(samples, sampleRate, isAfterStall);
    }
  }

  function handleStall() {
    applyStreamEvent('stall');
    capture.stop();
    capture.start();
    // A revoked permission also stalls the stream.
    queryPermission(microphonePermission.check);
  }

  function handleInterrupt(isInterrupted) {
    applyStreamEvent(isInterrupted ? 'mute' : 'unmute');
  }

  function handleAppStateChange(nextAppState) {
    if (nextAppState === 'background') {
      isForeground = false;
      updateCapture();
    } else if (nextAppState === 'active') {
      queryPermission(microphonePermission.check);
    }
  }

  /** The foreground counts only together with a current permission result. */
  async function queryPermission(query) {
    const queryId = ++latestQueryId;
    const result = await query().catch(() => false);
    if (queryId !== latestQueryId) {
      return false;
    }
    isGranted = result;
    isForeground = appState.currentState !== 'background';
    updateCapture();
    return true;
  }

  async function start() {
    // Android reports its permission prompt as background, so the subscription
    // to `appState` follows the request.
    const isCurrent = await queryPermission(microphonePermission.request);
    if (isCurrent) {
      const subscription = appState.addEventListener(
        'change',
        handleAppStateChange,
      );
      const removeInterruptListener = audioSource.onInterrupt(handleInterrupt);
      unsubscribe = () => {
        subscription.remove();
        removeInterruptListener();
      };
    }
  }

  function stop() {
    latestQueryId++;
    unsubscribe();
    clearTimeout(debounceTimer);
    debounceTimer = null;
    if (isCapturing) {
      isCapturing = false;
      capture.stop();
    }
  }

  function setPauseRequested(isRequested) {
    isPauseRequested = isRequested;
    if (state !== null) {
      updateCapture();
    }
  }

  return {start, stop, setPauseRequested};
}
