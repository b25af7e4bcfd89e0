import {STATUS} from '../constants/status';
import {FIRST_ESTIMATE_MS} from '../constants/timing';
import {createAnalysisWindow} from './analysisWindow';
import {createBeatTracker} from './beatTracker';
import {FITTED_WEIGHTS} from './fittedWeights';
import {createTempoEstimator} from './tempoEstimator';
import {HOP_MS} from './timeBase';
import {getNextDisplayedBpm, isClearEstimate} from './updateRule';

const ESTIMATE_INTERVAL_MS = 4000;

export const getEstimateDueMs = estimateIndex =>
  FIRST_ESTIMATE_MS + estimateIndex * ESTIMATE_INTERVAL_MS;

/** Follows the tempo and the beat through one stretch of sound, from warm-up until silence. */
export function createTempoTracker(range, onEstimate) {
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
  };
  let elapsedMs = 0;
  let estimateIndex = 0;
  let measurementSteps = null;

  function applyEstimate({bpm, confidence}, timeMs) {
    reading.candidateBpm = bpm;
    reading.confidence = confidence;
    if (isClearEstimate(confidence)) {
      reading.status = STATUS.LOCKED;
      reading.displayedBpm = getNextDisplayedBpm(reading.displayedBpm, bpm);
      beatTracker.setTempo(bpm, timeMs);
    } else {
      reading.status = STATUS.UNCERTAIN;
    }
  }

  // One step per hop, so that an estimate never holds up a drawn frame.
  function advanceEstimate(timeMs) {
    measurementSteps ??= analysisWindow.measureWindow();
    const {done, value: measurement} = measurementSteps.next();
    if (done) {
      measurementSteps = null;
      estimateIndex++;
      applyEstimate(estimator.estimateTempo(measurement), timeMs);
      onEstimate();
    }
  }

  /** Appends one hop that ends at `timeMs`, and returns its loudness flux. */
  function pushBands(bandPowers, inputRms, timeMs) {
    const flux = analysisWindow.pushBands(bandPowers, inputRms);
    elapsedMs += HOP_MS;
    if (elapsedMs >= getEstimateDueMs(estimateIndex)) {
      advanceEstimate(timeMs);
    }
    beatTracker.advanceClock(timeMs);
    return flux;
  }

  return {pushBands, reading, beatTracker, getElapsedMs: () => elapsedMs};
}
