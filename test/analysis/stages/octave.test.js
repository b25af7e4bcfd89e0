import {chooseOctave} from '../../../src/analysis/octave';
import {BPM_RANGES} from '../../../src/constants/bpmRanges';
import {createCorrelations} from '../support/createCorrelation';

const ACCENTED = [1, 0.5];

const getOctave = options =>
  chooseOctave({displayedBpm: null, range: BPM_RANGES.r70_180, ...options});

test.each([
  [75, 150],
  [174, 87],
])('a single pulse at %d BPM is shown as played', (pulseBpm, bpm) => {
  expect(getOctave({bpm, measurement: createCorrelations(pulseBpm)})).toBe(
    pulseBpm,
  );
});

test.each([
  [174, 87],
  [150, 150],
])('an accented pulse at %d BPM is shown as %d', (pulseBpm, bpm) => {
  expect(
    getOctave({bpm, measurement: createCorrelations(pulseBpm, ACCENTED)}),
  ).toBe(bpm);
});

test('a pulse beyond the range is halved', () => {
  expect(getOctave({bpm: 92, measurement: createCorrelations(184)})).toBe(92);
});

test('a pulse measured just past the end of the range stays at that end', () => {
  expect(getOctave({bpm: 90.1, measurement: createCorrelations(180.2)})).toBe(
    180,
  );
});

test('a tempo that drifts past 160 keeps its octave', () => {
  expect(
    getOctave({
      bpm: 80.5,
      measurement: createCorrelations(161, ACCENTED),
      displayedBpm: 159,
    }),
  ).toBe(161);
});
