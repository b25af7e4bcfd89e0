import {STATUS} from '../constants/status';
import {FIRST_ESTIMATE_MS} from '../constants/timing';
import {createAnalysisWindow} from './analysisWindow';
import {createBeatTracker} from './beatTracker';
import {FITTED_WEIGHTS} from './fittedWeights';
import {createTempoEstimator} from './tempoEstimator';
import {HOP_MS} from './timeBase';
import {getNextDisplayedBpm, isClearEstimate} from './updateRule';

const ESTIMATE_INTERVAL_MS = 4000;

/** Follows the tempo and the beat through one stretch of sound, from warm-up until silence. */
export function createTempoTracker(range) {
  const analysisWindow = createAnalysisWindow();
  const estimator = createTempoEstimator(range, FITTED_WEIGHTS);
  const beatTracker = createBeatTracker(
    analysisWindow.readBeatEnvelope,
    FITTED_WEIGHTS.beatTemplate,
  );
  const reading = {
    status: STATUS.WARMUP,
    displayedBpm: null,
    candidateBpm: null,
    confidence: 0,
    elapsedMs: 0,
  };
  let nextEstimateMs = FIRST_ESTIMATE_MS;

  /** Appends one hop that ends at `timeMs`, and returns its loudness flux. */
  function pushBands(bandPowers, inputRms, timeMs) {
    reading.elapsedMs += HOP_MS;
    const flux = analysisWindow.pushBands(bandPowers, inputRms);
    beatTracker.advanceClock(timeMs);
    return flux;
  }

  const isEstimateDue = () => reading.elapsedMs >= nextEstimateMs;

  function runEstimate(timeMs) {
    nextEstimateMs += ESTIMATE_INTERVAL_MS;
    const {bpm, confidence} = estimator.estimateTempo(
      analysisWindow.measureWindow(),
    );
    const isClear = isClearEstimate(confidence);
    reading.candidateBpm = bpm;
    reading.confidence = confidence;
    reading.status = isClear ? STATUS.LOCKED : STATUS.UNCERTAIN;
    if (isClear) {
      reading.displayedBpm = getNextDisplayedBpm(reading.displayedBpm, bpm);
      beatTracker.setTempo(bpm, timeMs);
    }
  }

  return {pushBands, isEstimateDue, runEstimate, reading, beatTracker};
}
