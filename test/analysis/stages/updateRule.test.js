import {
  getNextDisplayedBpm,
  isClearEstimate,
} from '../../../src/analysis/updateRule';

test('an estimate is clear from a confidence of 0.5', () => {
  expect([0.499, 0.5].map(isClearEstimate)).toEqual([false, true]);
});

test('the first candidate is shown as it is', () => {
  expect(getNextDisplayedBpm(null, 123.45)).toBe(123.45);
});

test('a change under 1.5 BPM is smoothed', () => {
  expect(getNextDisplayedBpm(120, 121)).toBeCloseTo(0.7 * 120 + 0.3 * 121);
});

test('a change of 1.5 BPM is shown at once', () => {
  expect(getNextDisplayedBpm(120, 118.5)).toBe(118.5);
});
