import {
  SAMPLE_RATE,
  concatenateSignals,
  renderGroove,
  renderNoise,
  scaleToLevel,
} from '../../../dev/audio/signals';
import {convertDbToAmplitude} from '../../../src/analysis/math';
import {STATUS} from '../../../src/constants/status';
import {expectLocked, getDistinctValues} from '../support/expectations';
import {recordDetector} from '../support/recordDetector';

const groove = renderGroove({bpm: 124, seconds: 9});
const renderRoom = (seconds, levelDbfs = -75) =>
  renderNoise({seconds, levelDbfs});

test.each([
  [-20, -Infinity],
  [-25, -62],
  [-42, -72],
  [-58, -88],
])(
  'music at %d dBFS that stops in a room at %d dBFS is silent from 4 s on',
  (musicDbfs, roomDbfs) => {
    const recording = recordDetector(
      concatenateSignals(
        scaleToLevel(groove, musicDbfs),
        renderRoom(15, roomDbfs),
      ),
    );
    expectLocked(recording.getSnapshotAt(9), 124);
    expect(getDistinctValues(recording.getSnapshotsFrom(13), 'status')).toEqual(
      [STATUS.SILENT],
    );
  },
);

test('silence clears the reading, but not the clock or the estimate count', () => {
  expect(
    recordDetector(concatenateSignals(groove, renderRoom(4))).state,
  ).toMatchObject({
    displayedBpm: null,
    candidateBpm: null,
    confidence: 0,
    beatPeriodMs: null,
    elapsedMs: 0,
    audioTimeMs: 13000,
    estimateCount: 2,
  });
});

test('a quiet room is silent from the start, and the gain holds', () => {
  const {gain} = recordDetector(renderRoom(4)).state;
  expect(recordDetector(renderRoom(12)).state).toMatchObject({
    status: STATUS.SILENT,
    gain,
  });
});

test('a track after silence gets a new warm-up', () => {
  const {getSnapshotAt} = recordDetector(
    concatenateSignals(
      groove,
      renderRoom(4),
      scaleToLevel(renderGroove({bpm: 98, seconds: 7}), -45),
    ),
  );
  expect(getSnapshotAt(18.9)).toMatchObject({
    status: STATUS.WARMUP,
    displayedBpm: null,
  });
  expectLocked(getSnapshotAt(20), 98);
});

test('music turned far down stays locked', () => {
  const samples = renderGroove({bpm: 124, seconds: 23}).map((sample, index) =>
    index < 9 * SAMPLE_RATE ? sample : sample * convertDbToAmplitude(-33),
  );
  expect(
    getDistinctValues(recordDetector(samples).getSnapshotsFrom(7), 'status'),
  ).toEqual([STATUS.LOCKED]);
});
