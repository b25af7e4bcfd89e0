import {createSlice} from '@reduxjs/toolkit';
import {STATUS} from '../../../constants/status';
import {addTrendPoint, isTrendReady} from '../../../services/trend/tempoTrend';
import {roundBpm} from '../../../utils/bpm';

const EMPTY_MEASUREMENT = {
  displayedBpm: null,
  confidence: null,
  // The confidence of the estimate that set `displayedBpm`; a reading saves it.
  lockedConfidence: null,
  elapsedMs: 0,
  trend: null,
};

const STATUSES_WITHOUT_MEASUREMENT = [
  STATUS.WARMUP,
  STATUS.SILENT,
  STATUS.DENIED,
];

const liveSlice = createSlice({
  name: 'live',
  initialState: {
    ...EMPTY_MEASUREMENT,
    status: STATUS.WARMUP,
    estimateCount: 0,
    gain: 1,
    isClipping: false,
    isPauseRequested: false,
  },
  reducers: {
    togglePause(state) {
      state.isPauseRequested = !state.isPauseRequested;
    },
    setMicrophoneStatus(state, {payload: status}) {
      Object.assign(state, {status, confidence: null, isClipping: false});
      if (STATUSES_WITHOUT_MEASUREMENT.includes(status)) {
        Object.assign(state, EMPTY_MEASUREMENT);
      }
    },
    applyDetectorSummary(state, {payload: summary}) {
      const {status, estimateCount, elapsedMs, gain, isClipping} = summary;
      if (STATUSES_WITHOUT_MEASUREMENT.includes(status)) {
        Object.assign(state, EMPTY_MEASUREMENT);
      } else if (estimateCount !== state.estimateCount) {
        applyEstimate(state, summary);
      }
      Object.assign(state, {
        status,
        estimateCount,
        elapsedMs,
        gain,
        isClipping,
      });
    },
  },
  selectors: {
    selectStatus: state => state.status,
    selectDisplayedBpm: state => state.displayedBpm,
    selectConfidence: state => state.confidence,
    selectLockedConfidence: state => state.lockedConfidence,
    selectElapsedMs: state => state.elapsedMs,
    selectGain: state => Math.round(state.gain * 10) / 10,
    selectIsClipping: state => state.isClipping,
    selectIsPauseRequested: state => state.isPauseRequested,
    selectIsMeasuring: state =>
      ![STATUS.PAUSED, STATUS.INTERRUPTED, STATUS.DENIED].includes(
        state.status,
      ),
    selectTrend: state =>
      state.status === STATUS.LOCKED && isTrendReady(state.trend)
        ? state.trend
        : null,
  },
});

function applyEstimate(state, {status, displayedBpm, confidence, elapsedMs}) {
  state.confidence = confidence;
  if (status === STATUS.LOCKED) {
    const bpm = roundBpm(displayedBpm);
    state.displayedBpm = bpm;
    state.lockedConfidence = confidence;
    state.trend = addTrendPoint(state.trend, {timeMs: elapsedMs, bpm});
  }
}

export const liveReducer = liveSlice.reducer;

export const {applyDetectorSummary, setMicrophoneStatus, togglePause} =
  liveSlice.actions;

export const {
  selectConfidence,
  selectDisplayedBpm,
  selectElapsedMs,
  selectGain,
  selectIsClipping,
  selectIsMeasuring,
  selectIsPauseRequested,
  selectLockedConfidence,
  selectStatus,
  selectTrend,
} = liveSlice.selectors;
