import {createAnalysisWindow} from '../../../src/analysis/analysisWindow';
import {createAutoGain} from '../../../src/analysis/autoGain';
import {createBandSpectrum} from '../../../src/analysis/bandSpectrum';
import {createFramer} from '../../../src/analysis/framer';
import {getEstimateDueMs} from '../../../src/analysis/tempoTracker';
import {HOP_MS} from '../../../src/analysis/timeBase';

export function runToCompletion(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Returns the measurement of each window that the detector would estimate, with its `endSeconds`. */
export function measureWindows(samples) {
  const autoGain = createAutoGain();
  const bandSpectrum = createBandSpectrum();
  const analysisWindow = createAnalysisWindow();
  const measurements = [];
  let elapsedMs = 0;
  const framer = createFramer((frame, hopPower) => {
    autoGain.measureInput(hopPower);
    analysisWindow.pushBands(
      bandSpectrum.computeBandPowers(frame),
      autoGain.getInputRms(),
    );
    elapsedMs += HOP_MS;
    if (elapsedMs >= getEstimateDueMs(measurements.length)) {
      measurements.push({
        ...runToCompletion(analysisWindow.measureWindow()),
        endSeconds: elapsedMs / 1000,
      });
    }
  });
  framer.pushChunk(samples);
  return measurements;
}
