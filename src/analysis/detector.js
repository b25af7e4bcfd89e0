import {BPM_RANGES} from '../constants/bpmRanges';
import {STATUS} from '../constants/status';
import {createAutoGain} from './autoGain';
import {createBandSpectrum} from './bandSpectrum';
import {HOP_SIZE, createFramer} from './framer';
import {createLimiter} from './limiter';
import {createOnsetPicker} from './onsetPicker';
import {createSilenceGate} from './silenceGate';
import {createSpectralFlux} from './spectralFlux';
import {estimateTempo} from './tempoEstimator';
import {MIN_CLEAR_CONFIDENCE, getNextDisplayedBpm} from './updateRule';

const MIN_SAMPLE_RATE = 8000;
const MAX_SAMPLE_RATE = 192000;
const WINDOW_MS = 6000;
const ESTIMATE_INTERVAL_MS = 4000;
const CLIPPING_HOLD_MS = 1000;

function validateOptions({sampleRate, bpmRange}) {
  if (
    !Number.isFinite(sampleRate) ||
    sampleRate < MIN_SAMPLE_RATE ||
    sampleRate > MAX_SAMPLE_RATE
  ) {
    throw new RangeError(
      `sampleRate must be a number from ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE}, received ${sampleRate}`,
    );
  }
  const rangeNames = Object.keys(BPM_RANGES);
  if (!rangeNames.includes(bpmRange)) {
    throw new RangeError(
      `bpmRange must be one of ${rangeNames.join(', ')}, received ${bpmRange}`,
    );
  }
}

export function createDetector({sampleRate, bpmRange} = {}) {
  validateOptions({sampleRate, bpmRange});
  const hopSeconds = HOP_SIZE / sampleRate;
  const hopMs = 1000 * hopSeconds;
  const framer = createFramer(sampleRate, processFrame);
  const autoGain = createAutoGain(hopSeconds);
  const limiter = createLimiter(hopSeconds);
  const silenceGate = createSilenceGate(hopSeconds);
  const bandSpectrum = createBandSpectrum(sampleRate);
  const spectralFlux = createSpectralFlux();
  const onsetPicker = createOnsetPicker(hopSeconds);
  const envelope = new Float64Array(Math.floor(WINDOW_MS / hopMs));
  let sampleCount = 0;
  let frameTimeMs = 0;
  let lastClipAt = -Infinity;
  let nextEstimateMs = WINDOW_MS;

  const state = {
    status: STATUS.WARMUP,
    displayedBpm: null,
    candidateBpm: null,
    confidence: 0,
    estimateCount: 0,
    elapsedMs: 0,
    audioTimeMs: 0,
    lastBeatAt: 0,
    beatPeriodMs: null,
    beatPhase: 0,
    get lastOnsetAt() {
      return onsetPicker.lastOnsetAt;
    },
    get onsetStrength() {
      return onsetPicker.onsetStrength;
    },
    get gain() {
      return autoGain.gain;
    },
    get inputRms() {
      return autoGain.inputRms;
    },
    get outputRms() {
      return limiter.getOutputRms();
    },
    get isClipping() {
      return frameTimeMs - lastClipAt < CLIPPING_HOLD_MS;
    },
    get spectrum() {
      return bandSpectrum.getDisplayLevels(autoGain.gain);
    },
    get waveform() {
      return limiter.getWaveform(framer.latestHop);
    },
  };

  function enterSilence() {
    state.status = STATUS.SILENT;
    state.displayedBpm = null;
    state.candidateBpm = null;
    state.confidence = 0;
    state.beatPeriodMs = null;
    state.beatPhase = 0;
    state.elapsedMs = 0;
    nextEstimateMs = WINDOW_MS;
  }

  function applyEstimate({bpm, confidence, beatAgeMs}) {
    state.estimateCount++;
    state.candidateBpm = bpm;
    state.confidence = confidence;
    if (confidence < MIN_CLEAR_CONFIDENCE) {
      state.status = STATUS.UNCERTAIN;
      return;
    }
    state.status = STATUS.LOCKED;
    state.displayedBpm = getNextDisplayedBpm(state.displayedBpm, bpm);
    state.beatPeriodMs = 60000 / bpm;
    state.lastBeatAt = frameTimeMs - beatAgeMs;
  }

  function processFrame(frame) {
    frameTimeMs += hopMs;
    if (frame.hasClipped) {
      lastClipAt = frameTimeMs;
    }
    autoGain.measureInput(frame.hopPower);
    limiter.limitFrame(frame, autoGain.gain);
    const bandPowers = bandSpectrum.computeBandPowers(frame.samples);
    const flux = spectralFlux.computeFlux(bandPowers, autoGain.inputRms);
    if (silenceGate.detectSilence(frame.hopPower, autoGain.gain)) {
      enterSilence();
      return;
    }
    if (state.status === STATUS.SILENT) {
      state.status = STATUS.WARMUP;
    }
    autoGain.adjustGain();
    onsetPicker.pushFlux(flux, frameTimeMs);
    envelope.copyWithin(0, 1);
    envelope[envelope.length - 1] = flux;
    state.elapsedMs += hopMs;
    if (state.elapsedMs >= nextEstimateMs) {
      nextEstimateMs += ESTIMATE_INTERVAL_MS;
      applyEstimate(estimateTempo(envelope, hopSeconds, BPM_RANGES[bpmRange]));
    }
  }

  function push(samples) {
    framer.pushChunk(samples);
    sampleCount += samples.length;
    state.audioTimeMs = (1000 * sampleCount) / sampleRate;
    if (state.beatPeriodMs !== null) {
      const beats = (state.audioTimeMs - state.lastBeatAt) / state.beatPeriodMs;
      state.lastBeatAt += Math.floor(beats) * state.beatPeriodMs;
      state.beatPhase = beats - Math.floor(beats);
    }
  }

  return {push, state};
}
