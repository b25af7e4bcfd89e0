import {
  GROOVE_PARTS,
  concatenateSignals,
  renderClickTrack,
  renderGroove,
  renderPattern,
  scaleToLevel,
} from '../../../dev/audio/signals';
import {STATUS} from '../../../src/constants/status';
import {expectLocked, getDistinctValues} from '../support/expectations';
import {recordDetector} from '../support/recordDetector';
import {addNoise, mixSignals, renderHum} from '../support/sounds';

const SECONDS = 6.2;
const KICK = {instrument: 'kick', intervalBeats: 1};
const EIGHTH_HATS = {instrument: 'hat', intervalBeats: 0.5};
const BACKBEAT = GROOVE_PARTS.slice(0, 2);

const getFirstReading = (samples, options) =>
  recordDetector(samples, options).state;

test.each([70, 77.7, 80, 101.3, 120, 159.5, 162, 180])(
  'a metronome at %d BPM reads to the decimal',
  bpm => {
    expectLocked(
      getFirstReading(renderClickTrack({bpm, seconds: SECONDS})),
      bpm,
      0.05,
    );
  },
);

test.each([
  ['click track', renderClickTrack],
  ['groove', renderGroove],
])('a clean %s has high confidence', (_, render) => {
  expect(
    getFirstReading(render({bpm: 124, seconds: SECONDS})).confidence,
  ).toBeGreaterThan(0.85);
});

test.each([
  ['r60_180', 60, 60],
  ['r80_200', 200, 200],
  ['r80_200', 72, 144],
  ['r70_180', 186, 93],
])('in %s, a metronome at %d BPM reads %d', (bpmRange, bpm, expectedBpm) => {
  expectLocked(
    getFirstReading(renderClickTrack({bpm, seconds: SECONDS}), {bpmRange}),
    expectedBpm,
  );
});

test.each([
  [172, 86],
  [74, 148],
  [88, 88],
  [152, 152],
])('a groove at %d BPM reads %d', (bpm, expectedBpm) => {
  expectLocked(
    getFirstReading(renderGroove({bpm, seconds: SECONDS})),
    expectedBpm,
  );
});

test.each([
  [
    'dotted eighths',
    128,
    [KICK, EIGHTH_HATS, {instrument: 'click', intervalBeats: 0.75, gain: 0.5}],
  ],
  [
    'groups of five',
    136,
    [KICK, EIGHTH_HATS, {instrument: 'click', intervalBeats: 1.25, gain: 0.5}],
  ],
  ['triplets', 104, [...BACKBEAT, {instrument: 'hat', intervalBeats: 1 / 3}]],
  [
    'waltz time',
    93,
    [
      {instrument: 'kick', intervalBeats: 3},
      {instrument: 'bass', intervalBeats: 1},
    ],
  ],
])('a pattern with %s reads %d BPM', (_, bpm, parts) => {
  expectLocked(
    getFirstReading(
      addNoise(renderPattern(parts, {bpm, seconds: SECONDS}), -50),
    ),
    bpm,
    0.2,
  );
});

test.each([80, 160])('a loose drummer at %d BPM keeps one octave', bpm => {
  const snapshots = recordDetector(
    renderGroove({bpm, seconds: 39, jitterMs: 14}),
  ).getSnapshotsFrom(7);
  const tempos = getDistinctValues(snapshots, 'displayedBpm');
  expect(getDistinctValues(snapshots, 'status')).toEqual([STATUS.LOCKED]);
  expect(Math.max(...tempos) - Math.min(...tempos)).toBeLessThan(1);
});

test.each([8000, 22050, 48000, 96000])(
  'a sample rate of %d reads the same tempo',
  sampleRate => {
    expectLocked(
      getFirstReading(
        renderClickTrack({bpm: 126, seconds: SECONDS, sampleRate}),
        {sampleRate},
      ),
      126,
    );
  },
);

test.each([100, 1792, 8192])(
  'chunks of %d samples give the same estimate as chunks of 512',
  chunkSize => {
    const groove = renderGroove({bpm: 126, seconds: SECONDS});
    expectLocked(
      getFirstReading(groove, {chunkSize}),
      getFirstReading(groove).displayedBpm,
      0,
    );
  },
);

test.each([
  ['overdrive', sample => 30 * sample],
  ['a DC offset', sample => 0.05 * sample + 0.25],
  ['corrupt samples', (sample, index) => (index % 50000 === 0 ? NaN : sample)],
])('a groove reads through %s', (_, distortSample) => {
  expectLocked(
    getFirstReading(
      renderGroove({bpm: 132, seconds: SECONDS}).map(distortSample),
    ),
    132,
  );
});

test('a metronome reads under a louder mains hum', () => {
  const clicks = scaleToLevel(
    renderClickTrack({bpm: 96, seconds: SECONDS}),
    -40,
  );
  expectLocked(
    getFirstReading(mixSignals(clicks, renderHum(50, {seconds: SECONDS}))),
    96,
  );
});

test.each([-30, -18])(
  'a groove that speeds up past 160 over noise at %d dBFS locks at half time',
  noiseDbfs => {
    const samples = concatenateSignals(
      renderGroove({bpm: 159, seconds: (32 * 60) / 159}),
      renderGroove({bpm: 161, seconds: (16 * 60) / 161}),
      renderGroove({bpm: 163, seconds: 9}),
    );

    expectLocked(recordDetector(addNoise(samples, noiseDbfs)).state, 81.5, 0.3);
  },
);
