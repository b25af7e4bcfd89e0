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
import {validateOptions, validateSamples} from './validation';

const CLIPPING_HOLD_MS = 1000;

/**
 * Returns `push(samples)`, which takes raw mono samples in chunks of any
 * length, and `state`, whose getters read the latest result (docs/detector.md).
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
  let tempoTracker = startWarmup();
  let sampleCount = 0;
  let estimateCount = 0;
  let frameTimeMs = 0;
  let lastClipAt = -Infinity;
  let isSilent = false;

  function startWarmup() {
    return createTempoTracker(BPM_RANGES[bpmRange], () => estimateCount++);
  }

  function processSound(bandPowers) {
    autoGain.adjustGain();
    const flux = tempoTracker.pushBands(
      bandPowers,
      autoGain.getInputRms(),
      frameTimeMs,
    );
    onsetPicker.pushFlux(flux, autoGain.getInputRms(), frameTimeMs);
  }

  function processFrame(frame, hopPower, hopPeak, hasClipped) {
    frameTimeMs += HOP_MS;
    if (hasClipped) {
      lastClipAt = frameTimeMs;
    }
    autoGain.measureInput(hopPower);
    limiter.limitHop(hopPower, hopPeak, autoGain.getGain());
    const bandPowers = bandSpectrum.computeBandPowers(frame);

    const wasSilent = isSilent;
    isSilent = silenceGate.detectSilence(hopPower, autoGain.getGain());
    if (!isSilent) {
      processSound(bandPowers);
    } else if (!wasSilent) {
      tempoTracker = startWarmup();
    }
  }

  function push(samples) {
    validateSamples(samples);
    input.pushChunk(samples);
    sampleCount += samples.length;
  }

  // Getters cost nothing until they are read, and Hermes would allocate for
  // each fractional number stored in a property.
  const state = {
    get status() {
      return isSilent ? STATUS.SILENT : tempoTracker.reading.status;
    },
    get displayedBpm() {
      return tempoTracker.reading.displayedBpm;
    },
    get candidateBpm() {
      return tempoTracker.reading.candidateBpm;
    },
    get confidence() {
      return tempoTracker.reading.confidence;
    },
    get estimateCount() {
      return estimateCount;
    },
    get elapsedMs() {
      return tempoTracker.getElapsedMs();
    },
    get audioTimeMs() {
      return (1000 * sampleCount) / sampleRate;
    },
    get lastBeatAt() {
      return tempoTracker.beatTracker.getLastBeatTime(state.audioTimeMs);
    },
    get beatPeriodMs() {
      return tempoTracker.beatTracker.getPeriodMs();
    },
    get beatPhase() {
      return tempoTracker.beatTracker.getPhase(state.audioTimeMs);
    },
    get lastOnsetAt() {
      return onsetPicker.getLastOnsetTime();
    },
    get onsetStrength() {
      return onsetPicker.getOnsetStrength();
    },
    get gain() {
      return autoGain.getGain();
    },
    get inputRms() {
      return autoGain.getInputRms();
    },
    get outputRms() {
      return limiter.getOutputRms();
    },
    get isClipping() {
      return frameTimeMs - lastClipAt < CLIPPING_HOLD_MS;
    },
    get spectrum() {
      return bandSpectrum.getDisplayLevels(autoGain.getGain());
    },
    get waveform() {
      return limiter.getWaveform(framer.latestHop);
    },
  };

  return {push, state};
}
