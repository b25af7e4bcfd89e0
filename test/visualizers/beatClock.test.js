import {
  CHUNK_MS,
  createOnsetTimings,
  createTempoTimings,
  createTimings,
  deliverTimings,
  getGridErrorMs,
  getSteps,
  simulateClock,
} from './simulation';

const BPM = 120;
const PERIOD_MS = 500;
const TOLERANCE_MS = 35;
const FRAME_MS = 17;

const simulateTimings = (timings, options) =>
  simulateClock(deliverTimings(timings), options);
const simulateSteadyTempo = options =>
  simulateTimings(createTempoTimings(10200, BPM), options);
const simulateDelivery = (durationMs, getArrivalMs) =>
  simulateClock(
    deliverTimings(createTempoTimings(durationMs, BPM), getArrivalMs),
  );

describe('when the detector moves the beat by 240 ms', () => {
  const {beats} = simulateTimings(
    createTimings(8000, audioTimeMs => ({
      beatPeriodMs: PERIOD_MS,
      lastBeatAt: audioTimeMs < 5100 ? 0 : 240,
    })),
  );

  test('no beat interval changes by more than 12% and a frame', () => {
    expect(Math.max(...getSteps(beats, 'timeMs'))).toBeLessThan(
      1.12 * PERIOD_MS + FRAME_MS,
    );
  });

  test('the clock is on the new beat within 3 s', () => {
    expect(getGridErrorMs(beats.at(-1).timeMs - 240, PERIOD_MS)).toBeLessThan(
      TOLERANCE_MS,
    );
  });
});

test('the clock follows a change of tempo', () => {
  const {beats} = simulateTimings(
    createTimings(9000, audioTimeMs => ({
      beatPeriodMs: audioTimeMs < 5100 ? PERIOD_MS : 700,
    })),
  );

  const errorsMs = beats
    .slice(-2)
    .map(({timeMs}) => getGridErrorMs(timeMs, 700));
  expect(Math.max(...errorsMs)).toBeLessThan(TOLERANCE_MS);
});

describe('mapping the audio clock to the frame clock', () => {
  test('beats continue on time while no chunk arrives for a second', () => {
    const getBeatTimes = ({beats}) => beats.map(({timeMs}) => timeMs);
    const expectedTimes = getBeatTimes(
      simulateDelivery(9000, timeMs => timeMs),
    );

    const stalled = simulateDelivery(9000, timeMs =>
      timeMs > 4000 ? Math.max(timeMs, 5000) : timeMs,
    );

    expect(getBeatTimes(stalled)).toEqual(expectedTimes);
  });

  test('drift between the clocks does not accumulate', () => {
    const rateRatio = 1.001;

    const {beats} = simulateDelivery(200000, timeMs => rateRatio * timeMs);

    expect(
      getGridErrorMs(beats.at(-1).timeMs, rateRatio * PERIOD_MS),
    ).toBeLessThan(TOLERANCE_MS);
  });

  test('the mapping recovers after 200 ms of samples are lost', () => {
    const {beats} = simulateDelivery(10000, timeMs =>
      timeMs < 4000 ? timeMs : timeMs + 200,
    );

    expect(getGridErrorMs(beats.at(-1).timeMs - 200, PERIOD_MS)).toBeLessThan(
      TOLERANCE_MS,
    );
  });

  test('the first onset after the audio clock restarts is drawn', () => {
    const {beats} = simulateClock([
      ...deliverTimings(createTempoTimings(5200, BPM)),
      ...deliverTimings(
        createOnsetTimings(1000, [150]),
        timeMs => 5200 + timeMs,
      ),
    ]);

    expect(Math.abs(beats.at(-1).timeMs - 5350)).toBeLessThan(
      CHUNK_MS + FRAME_MS,
    );
  });
});

describe('without a BPM', () => {
  test('each onset starts a beat as soon as it arrives', () => {
    const onsetTimesMs = [300, 520, 1400];

    const {beats} = simulateTimings(createOnsetTimings(3000, onsetTimesMs));

    const delaysMs = beats.map(
      ({timeMs}, index) => timeMs - onsetTimesMs[index],
    );
    expect(delaysMs).toHaveLength(3);
    expect(Math.max(...delaysMs)).toBeLessThan(CHUNK_MS + FRAME_MS);
  });

  test('the pulse is as strong as the onset', () => {
    const {beats} = simulateTimings(createOnsetTimings(2000, [1000], 0.6));

    expect(beats[0].pulse).toBe(0.6);
  });

  test('a faint onset is ignored', () => {
    const {beats} = simulateTimings(createOnsetTimings(2000, [1000], 0.1));

    expect(beats).toEqual([]);
  });
});

test.each([0, 30, 100, 250, 480])(
  'no beat is dropped or doubled when the first BPM comes %i ms after an onset',
  delayMs => {
    const timings = createOnsetTimings(3200, [500, 1000, 1500]).map(timing => ({
      ...timing,
      beatPeriodMs: timing.audioTimeMs < 1500 + delayMs ? null : PERIOD_MS,
    }));

    const {beats} = simulateTimings(timings);

    expect(beats.map(({timeMs}) => Math.round(timeMs / PERIOD_MS))).toEqual([
      1, 2, 3, 4, 5, 6,
    ]);
  },
);

test.each([
  {refreshRateHz: 60, isLowPower: false, expectedFps: 60},
  {refreshRateHz: 90, isLowPower: false, expectedFps: 90},
  {refreshRateHz: 120, isLowPower: false, expectedFps: 60},
  {refreshRateHz: 60, isLowPower: true, expectedFps: 30},
  {refreshRateHz: 90, isLowPower: true, expectedFps: 30},
  {refreshRateHz: 120, isLowPower: true, expectedFps: 30},
])(
  'a $refreshRateHz Hz display with isLowPower $isLowPower draws $expectedFps fps',
  ({expectedFps, ...options}) => {
    const {frames} = simulateSteadyTempo(options);

    expect((1000 * (frames.length - 1)) / frames.at(-1).timeMs).toBeCloseTo(
      expectedFps,
    );
  },
);

test('low power draws every beat', () => {
  const expectedCount = simulateSteadyTempo().beats.length;

  expect(simulateSteadyTempo({isLowPower: true}).beats).toHaveLength(
    expectedCount,
  );
});

test('progress advances by one for each beat', () => {
  const {beats} = simulateSteadyTempo();

  expect(getSteps(beats, 'progress').at(-1)).toBeCloseTo(1, 1);
});

describe('with reduce motion', () => {
  const {frames} = simulateSteadyTempo({isReducedMotion: true});

  test('nothing moves', () => {
    expect(
      frames.filter(({progress, pulse}) => progress > 0 || pulse > 0),
    ).toEqual([]);
  });

  test('the glow rises gradually', () => {
    const largestRise = Math.max(...getSteps(frames, 'flash'));

    expect(largestRise).toBeGreaterThan(0.02);
    expect(largestRise).toBeLessThan(0.12);
  });
});
