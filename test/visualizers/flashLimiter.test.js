import fc from 'fast-check';
import {SAFE_BRIGHTNESS} from '../../src/services/beat/flashLimiter';
import {
  createOnsetTimings,
  createTempoTimings,
  deliverTimings,
  simulateClock,
} from './simulation';

const DURATION_MS = 6000;

function getMaxFlashesPerSecond(timings, options) {
  const {frames} = simulateClock(deliverTimings(timings), options);
  const flashTimesMs = frames
    .filter(
      ({flash}, index) =>
        flash > SAFE_BRIGHTNESS && flash > frames[index - 1].flash,
    )
    .map(({timeMs}) => timeMs);
  const counts = flashTimesMs.map(
    startMs =>
      flashTimesMs.filter(
        timeMs => timeMs >= startMs && timeMs <= startMs + 1000,
      ).length,
  );
  return Math.max(0, ...counts);
}

const getLastBeats = bpm =>
  simulateClock(
    deliverTimings(createTempoTimings(DURATION_MS, bpm)),
  ).beats.slice(-4);

test.each([60, 120, 160, 170, 180, 190, 200])(
  '%i BPM flashes at most three times a second',
  bpm => {
    expect(
      getMaxFlashesPerSecond(createTempoTimings(DURATION_MS, bpm)),
    ).toBeLessThanOrEqual(3);
  },
);

test('any sequence of onsets flashes at most three times a second', () => {
  const onsetIntervals = fc.array(fc.integer({min: 100, max: 500}), {
    minLength: 30,
    maxLength: 30,
  });

  fc.assert(
    fc.property(onsetIntervals, fc.boolean(), (intervalsMs, isLowPower) => {
      let timeMs = 0;
      const onsetTimesMs = intervalsMs.map(
        intervalMs => (timeMs += intervalMs),
      );
      const timings = createOnsetTimings(DURATION_MS, onsetTimesMs);

      expect(getMaxFlashesPerSecond(timings, {isLowPower})).toBeLessThanOrEqual(
        3,
      );
    }),
    {seed: 1, numRuns: 50},
  );
});

test('120 BPM flashes at full brightness', () => {
  expect(getLastBeats(120).map(({flash}) => flash)).toEqual([1, 1, 1, 1]);
});

test('200 BPM keeps the full pulse on every beat', () => {
  expect(getLastBeats(200).map(({pulse}) => pulse)).toEqual([1, 1, 1, 1]);
});
