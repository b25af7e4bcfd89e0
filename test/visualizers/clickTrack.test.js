import {
  FIRST_BEAT_SECONDS,
  SAMPLE_RATE,
  createRandom,
  renderClickTrack,
} from '../../dev/audio/signals';
import {createDetector} from '../../src/analysis';
import {selectTiming} from '../../src/services/beat/beatScheduler';
import {
  deliverTimings,
  getGridErrorMs,
  getSteps,
  simulateClock,
} from './simulation';

// The loop holds a whole number of beats (21) and of chunks (450).
const BPM = 126;
const LOOP_SECONDS = 10;
const CHUNK_LENGTH = 980;
const DURATION_MINUTES = 10;
const PERIOD_MS = 60000 / BPM;
const FIRST_CLICK_MS = 1000 * FIRST_BEAT_SECONDS;
const CAPTURE_LATENCY_MS = 15;
const FRAME_MS = 1000 / 60;

const random = createRandom(1);
const DELIVERY_PATTERNS = {
  'on time': timeMs => timeMs,
  'up to 80 ms late': timeMs => timeMs + 80 * Math.abs(random()),
  'in bursts of 100 ms': timeMs => 100 * Math.ceil(timeMs / 100),
};

function recordTimings() {
  const loop = renderClickTrack({bpm: BPM, seconds: LOOP_SECONDS});
  const detector = createDetector({
    sampleRate: SAMPLE_RATE,
    bpmRange: 'r70_180',
  });
  const chunkCount = (DURATION_MINUTES * 60 * SAMPLE_RATE) / CHUNK_LENGTH;
  return Array.from({length: chunkCount}, (_, index) => {
    const offset = (index * CHUNK_LENGTH) % loop.length;
    detector.push(loop.subarray(offset, offset + CHUNK_LENGTH));
    return selectTiming(detector.state);
  });
}

let timings;

beforeAll(() => {
  timings = recordTimings();
});

describe.each(Object.entries(DELIVERY_PATTERNS))(
  'ten minutes of clicks whose chunks arrive %s',
  (_, getArrivalMs) => {
    let beats;

    beforeAll(() => {
      ({beats} = simulateClock(
        deliverTimings(
          timings,
          timeMs => getArrivalMs(timeMs) + CAPTURE_LATENCY_MS,
        ),
      ));
    });

    test('each click is drawn exactly once', () => {
      const clickIndices = beats.map(({timeMs}) =>
        Math.abs(Math.round((timeMs - FIRST_CLICK_MS) / PERIOD_MS)),
      );

      expect(clickIndices).toEqual([...Array(DURATION_MINUTES * BPM).keys()]);
    });

    test('the median beat is within 35 ms of its click', () => {
      const errorsMs = beats
        .map(({timeMs}) => getGridErrorMs(timeMs - FIRST_CLICK_MS, PERIOD_MS))
        .sort((first, second) => first - second);

      expect(errorsMs[Math.floor(errorsMs.length / 2)]).toBeLessThan(35);
    });

    test('predicted beats are evenly spaced to within two frames', () => {
      const predictedBeats = beats.filter(
        ({scheduler}) => scheduler.dueBeat.isPredicted,
      );
      const intervalsMs = getSteps(predictedBeats, 'timeMs');

      expect(Math.min(...intervalsMs)).toBeGreaterThan(
        PERIOD_MS - 2 * FRAME_MS,
      );
      expect(Math.max(...intervalsMs)).toBeLessThan(PERIOD_MS + 2 * FRAME_MS);
    });
  },
);
