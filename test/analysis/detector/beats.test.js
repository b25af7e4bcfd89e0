import {
  FIRST_BEAT_SECONDS,
  concatenateSignals,
  renderClickTrack,
  renderGroove,
  renderHits,
  renderNoise,
  renderPattern,
} from '../../../dev/audio/signals';
import {wrapAroundZero} from '../../../src/analysis/math';
import {expectWithin} from '../support/expectations';
import {recordDetector} from '../support/recordDetector';
import {addNoise, renderHum} from '../support/sounds';

const BPM = 120;
const PERIOD_SECONDS = 60 / BPM;

function expectOnGrid(beatSeconds, gridStartSeconds) {
  beatSeconds.forEach(seconds =>
    expectWithin(
      wrapAroundZero(seconds - gridStartSeconds, PERIOD_SECONDS),
      0,
      0.025,
    ),
  );
}

test('beats fire once on each kick, not on louder off-beat hats', () => {
  const parts = [
    {instrument: 'kick', intervalBeats: 1},
    {instrument: 'hat', intervalBeats: 1, offsetBeats: 0.5, gain: 2},
  ];
  const {beatSeconds} = recordDetector(
    addNoise(renderPattern(parts, {bpm: BPM, seconds: 17}), -50),
  );
  expect(beatSeconds.filter(seconds => seconds > 7)).toHaveLength(20);
  expectOnGrid(beatSeconds, FIRST_BEAT_SECONDS);
});

test('beats follow the music after it slips by a third of a beat', () => {
  const slipSeconds = 8 + PERIOD_SECONDS / 3;
  const {beatSeconds} = recordDetector(
    concatenateSignals(
      renderGroove({bpm: BPM, seconds: slipSeconds}),
      renderGroove({bpm: BPM, seconds: 12}),
    ),
  );
  const laterBeats = beatSeconds.filter(seconds => seconds > slipSeconds + 7);
  expect(laterBeats).toHaveLength(10);
  expectOnGrid(laterBeats, slipSeconds + FIRST_BEAT_SECONDS);
});

test('the beat fields describe one grid on the audio clock', () => {
  const {state} = recordDetector(renderClickTrack({bpm: BPM, seconds: 7.3}));
  expectWithin(state.beatPeriodMs, 500, 0.5);
  expectWithin(state.lastBeatAt, 7100, 20);
  expect(state.lastBeatAt + state.beatPhase * state.beatPeriodMs).toBeCloseTo(
    state.audioTimeMs,
  );
});

test('an onset is reported in the first second', () => {
  const {state} = recordDetector(renderClickTrack({bpm: BPM, seconds: 0.3}));
  expectWithin(state.lastOnsetAt, 100, 20);
  expect(state.onsetStrength).toBe(1);
});

test('a softer onset has a lower strength', () => {
  const hits = [
    {instrument: 'snare', startSeconds: 0.2},
    {instrument: 'snare', startSeconds: 0.8, gain: 0.3},
  ];
  expectWithin(
    recordDetector(renderHits(hits, {seconds: 1})).state.onsetStrength,
    0.6,
    0.15,
  );
});

test.each([
  ['hiss', renderNoise({seconds: 3})],
  ['a hum', renderHum(50, {seconds: 3})],
])('%s has no onsets once it has begun', (_, samples) => {
  expect(recordDetector(samples).state.lastOnsetAt).toBeLessThan(200);
});
