import {
  SAMPLE_RATE,
  renderNoise,
  renderSilence,
  scaleToLevel,
} from '../../../dev/audio/signals';

export function renderTones(
  frequenciesHz,
  {seconds, levelDbfs = -30, sampleRate = SAMPLE_RATE},
) {
  const samples = renderSilence({seconds, sampleRate}).map((_, index) =>
    frequenciesHz.reduce(
      (sum, hz) => sum + Math.sin((2 * Math.PI * hz * index) / sampleRate),
      0,
    ),
  );
  return scaleToLevel(samples, levelDbfs);
}

export const renderHum = (fundamentalHz, options) =>
  renderTones(
    [1, 2, 3, 5].map(harmonic => harmonic * fundamentalHz),
    options,
  );

export const mixSignals = (first, second) =>
  first.map((sample, index) => sample + second[index]);

export const addNoise = (samples, levelDbfs) =>
  mixSignals(
    samples,
    renderNoise({seconds: samples.length / SAMPLE_RATE, levelDbfs, seed: 11}),
  );
