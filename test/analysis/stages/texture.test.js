import {concatenateSignals, renderNoise} from '../../../dev/audio/signals';
import {expectWithin} from '../support/expectations';
import {measureWindows} from '../support/measureWindows';
import {renderHum} from '../support/sounds';

const measureFirstWindow = samples => measureWindows(samples)[0];
const melody = concatenateSignals(
  ...Array.from({length: 16}, (_, note) =>
    renderHum(260 + 37 * ((5 * note) % 12), {seconds: 0.4}),
  ),
);

test('held notes have persistent pitch', () => {
  expect(measureFirstWindow(melody).pitchPersistence).toBeGreaterThan(0.3);
});

test('noise has no persistent pitch', () => {
  expectWithin(
    measureFirstWindow(renderNoise({seconds: 6.1})).pitchPersistence,
    0,
    0.05,
  );
});

test('the loudness of a hum hardly changes between blocks', () => {
  const {blockChange, loudness} = measureFirstWindow(
    renderHum(50, {seconds: 6.1}),
  );
  expect(blockChange / loudness).toBeLessThan(0.05);
});
