import {
  concatenateSignals,
  renderClickTrack,
  renderGroove,
} from '../../../dev/audio/signals';
import {HOP_MS} from '../../../src/analysis/timeBase';
import {STATUS} from '../../../src/constants/status';
import {expectLocked, expectWithin} from '../support/expectations';
import {recordDetector} from '../support/recordDetector';

test('there is no number before 6 s', () => {
  const {state} = recordDetector(renderClickTrack({bpm: 120, seconds: 5.99}));
  expect(state).toMatchObject({
    status: STATUS.WARMUP,
    displayedBpm: null,
    beatPeriodMs: null,
  });
  expectWithin(state.elapsedMs, 5990, HOP_MS);
});

test('estimates finish within 0.2 s after 6, 10 and 14 s', () => {
  const {getSnapshotAt} = recordDetector(renderGroove({bpm: 120, seconds: 15}));
  const counts = [6, 6.2, 10, 10.2, 14, 14.2].map(
    seconds => getSnapshotAt(seconds).estimateCount,
  );
  expect(counts).toEqual([0, 1, 1, 2, 2, 3]);
});

test.each([10, 11, 12, 13, 13.8])(
  'a quieter new tempo from %d s on shows within 8 s',
  seconds => {
    const samples = concatenateSignals(
      renderClickTrack({bpm: 120, seconds}),
      renderClickTrack({bpm: 128, seconds: 8.2}).map(sample => sample / 2),
    );
    expectLocked(recordDetector(samples).state, 128, 1);
  },
);

test('the candidate follows a small change ahead of the smoothed number', () => {
  const {state} = recordDetector(
    concatenateSignals(
      renderGroove({bpm: 120, seconds: 8}),
      renderGroove({bpm: 121, seconds: 6.2}),
    ),
  );
  expectWithin(state.candidateBpm, 121, 0.1);
  expectLocked(state, 120.4, 0.15);
});
