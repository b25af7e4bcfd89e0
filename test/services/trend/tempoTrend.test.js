import {
  addTrendPoint,
  getDriftBpm,
  isTrendReady,
} from '../../../src/services/trend/tempoTrend';

const createTrend = (bpms, intervalMs = 4000) =>
  bpms.reduce(
    (trend, bpm, index) =>
      addTrendPoint(trend, {timeMs: index * intervalMs, bpm}),
    null,
  );

test('a trend is ready from its third estimate', () => {
  expect(isTrendReady(createTrend([120, 120]))).toBe(false);
  expect(isTrendReady(createTrend([120, 120, 120]))).toBe(true);
});

test('a single point in the last two minutes is not a curve', () => {
  expect(isTrendReady(createTrend([120, 120, 120], 130000))).toBe(false);
});

test.each([
  [[120, 120.5, 121], 0],
  [[120, 119.5, 119], 0],
  [[120, 120.5, 121.1], 1.1],
  [[120, 121, 122.4], 2.4],
  [[120, 119, 118.2], -1.8],
])('the drift of %j is %d BPM', (bpms, expectedDriftBpm) => {
  expect(getDriftBpm(createTrend(bpms))).toBe(expectedDriftBpm);
});

test('a jump of over 4% begins a new piece', () => {
  expect(createTrend([100, 100, 104.1])).toMatchObject({
    startBpm: 104.1,
    estimateCount: 1,
  });
});

test('a gradual change of over 4% stays one piece', () => {
  expect(getDriftBpm(createTrend([100, 104, 108]))).toBe(8);
});

describe('a piece of four minutes', () => {
  const trend = createTrend(
    Array.from({length: 61}, (_, index) => 120 + index / 10),
  );

  test('keeps the last two minutes of points', () => {
    expect(trend.points[0].timeMs).toBe(120000);
  });

  test('measures the drift from its start', () => {
    expect(getDriftBpm(trend)).toBe(6);
  });
});
