import {renderGroove} from '../../../dev/audio/signals';
import {
  collectEvidence,
  computeConfidence,
  getSteadinessFactor,
  predictChanceLevel,
} from '../../../src/analysis/confidence';
import {measureWindows} from '../support/measureWindows';
import {renderHum} from '../support/sounds';

test.each([
  [0.25, 0.5],
  [0.65, 0.75],
  [0.05, 0],
  [-0.5, 0],
])(
  'a peak of %d over a mean of 0.05 and a chance level of 0.2 has confidence %d',
  (height, expected) => {
    expect(computeConfidence({height, mean: 0.05}, 0.2)).toBeCloseTo(expected);
  },
);

test('the chance level is log-linear in the evidence', () => {
  expect(
    predictChanceLevel(
      {intercept: 1, logOdds: 4},
      {intercept: 1, logOdds: -0.5},
    ),
  ).toBeCloseTo(Math.exp(-1));
});

test.each([
  [0.2, 0.4],
  [0.6, 0.6],
  [0.8, 0.66],
])('an onset width of %d counts as %d', (width, expected) => {
  const [measurement] = measureWindows(renderGroove({bpm: 120, seconds: 6.1}));
  measurement.correlation[2] = width;
  const candidate = {lag: 43, peak: {height: 0.5}, logOdds: 0};
  expect(collectEvidence(measurement, candidate).onsetWidth).toBe(expected);
});

test('the steadiness factor leaves music alone', () => {
  const [measurement] = measureWindows(renderGroove({bpm: 120, seconds: 6.1}));
  expect(getSteadinessFactor(measurement)).toBe(1);
});

test('the steadiness factor is large for a hum', () => {
  const [measurement] = measureWindows(renderHum(88, {seconds: 6.1}));
  expect(getSteadinessFactor(measurement)).toBeGreaterThan(1000);
});
