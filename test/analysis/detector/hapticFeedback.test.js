import {
  SAMPLE_RATE,
  concatenateSignals,
  renderClickTrack,
  renderGroove,
  renderSilence,
  scaleToLevel,
} from '../../../dev/audio/signals';
import {STATUS} from '../../../src/constants/status';
import {expectLocked, getDistinctValues} from '../support/expectations';
import {recordDetector} from '../support/recordDetector';
import {addNoise, mixSignals, renderTones} from '../support/sounds';

const MUSIC_SECONDS = 11;
const TICK = renderTones([170], {seconds: 0.04, levelDbfs: -38}).map(
  (sample, index) => sample * Math.exp(-index / SAMPLE_RATE / 0.007),
);

/** Plays music and then only the room, with a tick heard after each beat while locked. */
function recordClosedLoop(render, roomDbfs, delayMs) {
  const music = scaleToLevel(render({bpm: 116, seconds: MUSIC_SECONDS}), -22);
  const samples = addNoise(
    concatenateSignals(music, renderSilence({seconds: 20})),
    roomDbfs,
  );
  return recordDetector(samples, {
    onBeat({seconds, status}) {
      if (status === STATUS.LOCKED) {
        const startIndex = Math.round((seconds + delayMs / 1000) * SAMPLE_RATE);
        const region = samples.subarray(startIndex, startIndex + TICK.length);
        region.set(mixSignals(region, TICK));
      }
    },
  });
}

describe.each([
  ['groove', renderGroove],
  ['metronome', renderClickTrack],
])('after a %s stops', (_, render) => {
  test.each([
    [-75, 30],
    [-50, 20],
    [-50, 50],
  ])(
    'the lock ends in a room at %d dBFS, with ticks %d ms late',
    (roomDbfs, delayMs) => {
      const recording = recordClosedLoop(render, roomDbfs, delayMs);
      expectLocked(recording.getSnapshotAt(MUSIC_SECONDS), 116);
      expect(
        getDistinctValues(
          recording.getSnapshotsFrom(MUSIC_SECONDS + 12),
          'status',
        ),
      ).not.toContain(STATUS.LOCKED);
    },
  );
});
