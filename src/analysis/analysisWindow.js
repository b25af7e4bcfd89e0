import {createAutocorrelator, createPassBand} from './autocorrelation';
import {computeMean, computeStandardDeviation, convertDbToPower} from './math';
import {createOnsetEnvelopes} from './onsetEnvelopes';
import {createTextureMeter} from './texture';

// Bands this far below the input level hold no usable onsets.
const FLOOR_RATIO = convertDbToPower(-60);
const MIN_FLOOR_POWER = convertDbToPower(-140);

// Bass onsets are slow and treble onsets are sharp, so the cutoffs rise with the group.
const GROUP_CUTOFFS_HZ = [6, 7.5, 9.5, 11.5, 14.5, 18];
const COMBINED_CUTOFF_HZ = 10;
const TIMING_CUTOFF_HZ = 12;
const RHYTHM_PASS_BANDS = [...GROUP_CUTOFFS_HZ, COMBINED_CUTOFF_HZ].map(
  createPassBand,
);
const TIMING_PASS_BAND = createPassBand(TIMING_CUTOFF_HZ);

const copyValues = ringBuffer => ringBuffer.readValues().slice();

/** Slides a 6 s window over the band powers, and measures it on request. */
export function createAnalysisWindow() {
  const envelopes = createOnsetEnvelopes();
  const textureMeter = createTextureMeter();
  const {computeAutocorrelation} = createAutocorrelator();

  /** Appends one hop and returns its loudness flux. */
  function pushBands(bandPowers, inputRms) {
    const floorPower = FLOOR_RATIO * inputRms * inputRms + MIN_FLOOR_POWER;
    textureMeter.pushBands(bandPowers, floorPower);
    return envelopes.pushBands(bandPowers, floorPower);
  }

  /** Copies the window in its first step, so hops may be pushed between the later ones. */
  function* measureWindow() {
    const beatEnvelope = copyValues(envelopes.combined);
    const rhythmEnvelopes = [...envelopes.groups.map(copyValues), beatEnvelope];
    const timingEnvelope = copyValues(envelopes.timing);
    const texture = textureMeter.measureTexture();

    const correlation = yield* computeAutocorrelation(
      rhythmEnvelopes,
      RHYTHM_PASS_BANDS,
    );
    const timingCorrelation = yield* computeAutocorrelation(
      [timingEnvelope],
      [TIMING_PASS_BAND],
    );
    return {
      correlation,
      timingCorrelation,
      beatEnvelope,
      fluxMean: computeMean(timingEnvelope),
      fluxDeviation: computeStandardDeviation(timingEnvelope),
      ...texture,
    };
  }

  return {
    pushBands,
    measureWindow,
    readBeatEnvelope: envelopes.combined.readValues,
  };
}
