import {BAND_COUNT} from '../../../src/analysis/bandSpectrum';
import {createOnsetEnvelopes} from '../../../src/analysis/onsetEnvelopes';
import {WINDOW_HOPS} from '../../../src/analysis/timeBase';

test('a faint treble pulse weighs as much as a bass pulse 50 dB louder', () => {
  const envelopes = createOnsetEnvelopes();
  for (let hop = 0; hop < 2 * WINDOW_HOPS; hop++) {
    const power = hop % 40 === 0 ? 10 : 1;
    envelopes.pushBands(
      new Float64Array(BAND_COUNT).fill(power * 1e-5).fill(power, 0, 2),
      0,
    );
  }
  const peaks = envelopes.groups.map(group => Math.max(...group.readValues()));
  expect(peaks[0]).toBeGreaterThan(3);
  expect(peaks.at(-1)).toBeCloseTo(peaks[0]);
});

test('the start of a steady sound is no onset', () => {
  const envelopes = createOnsetEnvelopes();
  const fluxes = Array.from({length: 10}, () =>
    envelopes.pushBands(new Float64Array(BAND_COUNT).fill(1), 0),
  );
  expect(Math.max(...fluxes, ...envelopes.combined.readValues())).toBe(0);
});
