import {convertDbToPower, interpolateAt} from './math';
import {LOUDNESS_EXPONENT} from './spectralFlux';
import {convertBpmToLag} from './timeBase';
import {isSameTempo} from './updateRule';

const LEVEL_DROP = convertDbToPower(-8) ** LOUDNESS_EXPONENT;
const TEMPO_SAG = 0.9985;
// Bounds on the autocorrelation at half a beat.
const ABSENT_OFF_BEAT = 0.03;
const CLEAR_OFF_BEAT = 0.25;
const HISTORY_LENGTH = 3;

/**
 * Recognises the haptic tick, heard through the microphone after the music has
 * stopped: a bare pulse at the music's tempo, but far quieter. Unlike music
 * turned down, it has lost the off-beats. Unlike a metronome turned down, it
 * slows, because each tick is late for the beat that fired it.
 */
export function createTickFeedbackDetector() {
  let history = [];

  function detectFeedback({correlation, fluxDeviation}, bpm) {
    const offBeatCorrelation = interpolateAt(
      correlation,
      convertBpmToLag(bpm) / 2,
    );
    const isRemnantOf = earlier =>
      isSameTempo(bpm, earlier.bpm) &&
      fluxDeviation < LEVEL_DROP * earlier.fluxDeviation &&
      (earlier.offBeatCorrelation > CLEAR_OFF_BEAT ||
        bpm < TEMPO_SAG * earlier.bpm);
    const isFeedback =
      offBeatCorrelation < ABSENT_OFF_BEAT && history.some(isRemnantOf);
    history = [...history, {bpm, fluxDeviation, offBeatCorrelation}].slice(
      -HISTORY_LENGTH,
    );
    return isFeedback;
  }

  return {detectFeedback};
}
