import {
  concatenateSignals,
  createRandom,
  renderGroove,
  renderHits,
  renderNoise,
} from '../../../dev/audio/signals';
import {STATUS} from '../../../src/constants/status';
import {expectWithin} from '../support/expectations';
import {recordDetector} from '../support/recordDetector';
import {addNoise, renderHum, renderTones} from '../support/sounds';

const seconds = 10.2;

test.each([
  ['hiss', () => renderNoise({seconds})],
  ...[50, 60, 42, 88, 173.5].map(hz => [
    `a ${hz} Hz hum`,
    () => renderHum(hz, {seconds}),
  ]),
  ['a hum over hiss', () => addNoise(renderHum(85, {seconds}), -55)],
  ['a held chord', () => renderTones([349.2, 440, 523.3], {seconds})],
])('%s never gives a number', (_, render) => {
  expect(recordDetector(render()).state).toMatchObject({
    status: STATUS.UNCERTAIN,
    displayedBpm: null,
  });
});

test('claps at random times never give a number', () => {
  const random = createRandom(9);
  const claps = Array.from({length: 120}, () => ({
    instrument: 'snare',
    startSeconds: 30 * (random() + 1),
  }));
  expect(
    recordDetector(renderHits(claps, {seconds: 60})).state.displayedBpm,
  ).toBeNull();
});

test.each([10.5, 12.5])(
  'noise after %d s of music holds the number as uncertain',
  musicSeconds => {
    const {state} = recordDetector(
      concatenateSignals(
        renderGroove({bpm: 124, seconds: musicSeconds}),
        renderNoise({seconds}),
      ),
    );
    expect(state.status).toBe(STATUS.UNCERTAIN);
    expectWithin(state.displayedBpm, 124, 0.1);
  },
);
