import {
  createAutocorrelator,
  createPassBand,
} from '../../../src/analysis/autocorrelation';
import {findMaxIndex} from '../../../src/analysis/math';
import {WINDOW_HOPS} from '../../../src/analysis/timeBase';
import {runToCompletion} from '../support/measureWindows';

const createPulses = (period, height = 1) =>
  new Float64Array(WINDOW_HOPS).map((_, hop) =>
    hop % period === 10 ? height : 0,
  );

const correlateEnvelopes = (...envelopes) =>
  runToCompletion(
    createAutocorrelator().computeAutocorrelation(
      envelopes,
      envelopes.map(() => createPassBand(10)),
    ),
  );

test('the value at lag 0 is 1', () => {
  expect(correlateEnvelopes(createPulses(40, 7))[0]).toBeCloseTo(1);
});

test('a pulse train peaks at its period', () => {
  const correlation = correlateEnvelopes(createPulses(40));
  expect(findMaxIndex(correlation, 10, 70)).toBe(40);
  expect(correlation[40]).toBeGreaterThan(0.9);
});

test('a pulse train is negative between its peaks', () => {
  expect(correlateEnvelopes(createPulses(40))[20]).toBeLessThan(0);
});

test('envelopes count equally whatever their scale', () => {
  const correlation = correlateEnvelopes(
    createPulses(40, 1000),
    createPulses(55),
  );
  expect(correlation[55]).toBeCloseTo(correlation[40], 1);
});

test('a constant envelope has no peaks', () => {
  expect(
    Math.max(...correlateEnvelopes(new Float64Array(WINDOW_HOPS).fill(3))),
  ).toBeCloseTo(0);
});
