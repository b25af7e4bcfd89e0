import {createAutocorrelator, createPassBand} from './autocorrelation';
import {
  EPSILON,
  convertDbToPower,
  computeMean,
  computeStandardDeviation,
} from './math';
import {createOnsetEnvelopes} from './onsetEnvelopes';
import {createPitchPersistence} from './pitchPersistence';
import {LOUDNESS_EXPONENT} from './spectralFlux';

// Bands this far below the input level hold no usable onsets.
const FLOOR_RATIO = convertDbToPower(-60);
const MIN_FLOOR_POWER = convertDbToPower(-140);

// Bass onsets are slow and treble onsets are sharp, so the cutoffs rise with the group.
const GROUP_PASS_BANDS = [6, 7.5, 9.5, 11.5, 14.5, 18].map(createPassBand);
const COMBINED_PASS_BAND = createPassBand(10);
const LOUDNESS_PASS_BAND = createPassBand(12);

/** Slides a 6 s window over the band powers, and measures it on request. */
export function createAnalysisWindow() {
  const envelopes = createOnsetEnvelopes();
  const pitchPersistence = createPitchPersistence();
  const {computeAutocorrelation} = createAutocorrelator();
  const rhythmChannels = [
    ...envelopes.groups.map((envelope, group) => ({
      envelope,
      passBand: GROUP_PASS_BANDS[group],
    })),
    {envelope: envelopes.combined, passBand: COMBINED_PASS_BAND},
  ];
  const timingChannels = [
    {envelope: envelopes.loudness, passBand: LOUDNESS_PASS_BAND},
  ];

  /** Appends one hop and returns its loudness flux. */
  function pushBands(bandPowers, inputRms) {
    const floorPower = FLOOR_RATIO * inputRms * inputRms + MIN_FLOOR_POWER;
    pitchPersistence.pushBands(bandPowers, floorPower);
    return envelopes.pushBands(bandPowers, floorPower);
  }

  function measureWindow() {
    const loudnessFluxes = envelopes.loudness.readValues();
    const fluxDeviation = computeStandardDeviation(loudnessFluxes) + EPSILON;
    return {
      correlation: computeAutocorrelation(rhythmChannels),
      timingCorrelation: computeAutocorrelation(timingChannels),
      beatEnvelope: envelopes.combined.readValues().slice(),
      pitchPersistence: pitchPersistence.measurePersistence(),
      onsetAmplitude: fluxDeviation ** (0.5 / LOUDNESS_EXPONENT),
      // The logarithm of the coefficient of variation.
      burstiness: Math.log(
        fluxDeviation / (computeMean(loudnessFluxes) + EPSILON),
      ),
    };
  }

  return {
    pushBands,
    measureWindow,
    readBeatEnvelope: envelopes.combined.readValues,
  };
}
