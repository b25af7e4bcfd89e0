/* eslint-env jest */
import {STATUS} from '../../../src/constants/status';

export function expectWithin(actual, expected, tolerance) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}

export function expectLocked(
  {status, displayedBpm},
  expectedBpm,
  toleranceBpm = 0.1,
) {
  expect(status).toBe(STATUS.LOCKED);
  expectWithin(displayedBpm, expectedBpm, toleranceBpm);
}

export const getDistinctValues = (snapshots, field) => [
  ...new Set(snapshots.map(snapshot => snapshot[field])),
];
