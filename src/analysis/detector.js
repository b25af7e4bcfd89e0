import {BPM_RANGES} from '../constants/bpmRanges';
import {STATUS} from '../constants/status';
import {createAutoGain} from './autoGain';
import {createBandSpectrum} from './bandSpectrum';
import {createFramer} from './framer';
import {createLimiter} from './limiter';
import {createOnsetPicker} from './onsetPicker';
import {createResampler} from './resampler';
import {createSilenceGate} from './silenceGate';
import {createTempoTracker} from './tempoTracker';
import {ANALYSIS_RATE, HOP_MS} from './timeBase';
import {validateOptions} from './validateOptions';

const CLIPPING_HOLD_MS = 1000;

/**
 * Returns `push(samples)`, which takes raw mono samples in chunks of any
 * length, and `state`, which each push updates in place (docs/detector.md).
 */
export function createDetector({sampleRate, bpmRange} = {}) {
  validateOptions({sampleRate, bpmRange});
  const framer = createFramer(processFrame);
  const input =
    sampleRate === ANALYSIS_RATE
      ? framer
      : createResampler(sampleRate, framer.pushChunk);
  const autoGain = createAutoGain();
  const limiter = createLimiter();
  const silenceGate = createSilenceGate();
  const bandSpectrum = createBandSpectrum();
  const onsetPicker = createOnsetPicker();
  let tempoTracker = createTempoTracker(BPM_RANGES[bpmRange]);
  let sampleCount = 0;
  let estimateCount = 0;
  let frameTimeMs = 0;
  let lastClipAt = -Infinity;
  let isSilent = false;

  // The two arrays are computed on demand, so they cost nothing while nothing is drawn.
  const state = {
    get spectrum() {
      return bandSpectrum.getDisplayLevels(autoGain.gain);
    },
    get waveform() {
      return limiter.getWaveform(framer.latestHop);
    },
  };

  function processSound(bandPowers) {
    autoGain.adjustGain();
    const flux = tempoTracker.pushBands(
      bandPowers,
      autoGain.inputRms,
      frameTimeMs,
    );
    onsetPicker.pushFlux(flux, autoGain.inputRms, frameTimeMs);
    if (tempoTracker.isEstimateDue()) {
      tempoTracker.runEstimate(frameTimeMs);
      estimateCount++;
    }
  }

  function processFrame(frame) {
    frameTimeMs += HOP_MS;
    if (frame.hasClipped) {
      lastClipAt = frameTimeMs;
    }
    autoGain.measureInput(frame.hopPower);
    limiter.limitFrame(frame, autoGain.gain);
    const bandPowers = bandSpectrum.computeBandPowers(frame.samples);

    const wasSilent = isSilent;
    isSilent = silenceGate.detectSilence(frame.hopPower, autoGain.gain);
    if (!isSilent) {
      processSound(bandPowers);
    } else if (!wasSilent) {
      tempoTracker = createTempoTracker(BPM_RANGES[bpmRange]);
    }
  }

  function updateState() {
    const {reading, beatTracker} = tempoTracker;
    state.status = isSilent ? STATUS.SILENT : reading.status;
    state.displayedBpm = reading.displayedBpm;
    state.candidateBpm = reading.candidateBpm;
    state.confidence = reading.confidence;
    state.elapsedMs = reading.elapsedMs;
    state.estimateCount = estimateCount;
    state.audioTimeMs = (1000 * sampleCount) / sampleRate;
    state.lastBeatAt = beatTracker.getLastBeatTime(state.audioTimeMs);
    state.beatPeriodMs = beatTracker.getPeriodMs();
    state.beatPhase = beatTracker.getPhase(state.audioTimeMs);
    state.lastOnsetAt = onsetPicker.lastOnsetAt;
    state.onsetStrength = onsetPicker.onsetStrength;
    state.gain = autoGain.gain;
    state.inputRms = autoGain.inputRms;
    state.outputRms = limiter.getOutputRms();
    state.isClipping = frameTimeMs - lastClipAt < CLIPPING_HOLD_MS;
  }

  function push(samples) {
    input.pushChunk(samples);
    sampleCount += samples.length;
    updateState();
  }

  updateState();
  return {push, state};
}
