import {renderClickTrack, renderNoise} from '../../dev/audio/signals';
import {updateSettings} from '../../src/stores/slices/settings';
import {advanceTime} from '../support/renderApp';
import {renderVisualizer} from './renderVisualizer';

const FOUR_BEATS = renderClickTrack({bpm: 120, seconds: 2});

let visualizer;

const enableTick = () =>
  visualizer.dispatch(updateSettings({hapticBeat: true}));
const lockTempo = () =>
  visualizer.play(renderClickTrack({bpm: 120, seconds: 7}));

async function countTicks(samples) {
  const {tick} = visualizer.device.haptics;
  await advanceTime(100);
  tick.mockClear();
  await visualizer.play(samples);
  return tick.mock.calls.length;
}

beforeEach(async () => {
  visualizer = await renderVisualizer('pulse');
});

test('the tick is off by default', async () => {
  await lockTempo();

  expect(await countTicks(FOUR_BEATS)).toBe(0);
});

test('each beat ticks once while locked', async () => {
  await enableTick();
  await lockTempo();

  expect(await countTicks(FOUR_BEATS)).toBe(4);
});

test('onsets during warm-up do not tick', async () => {
  await enableTick();

  expect(await countTicks(FOUR_BEATS)).toBe(0);
});

test('an unclear beat does not tick', async () => {
  await enableTick();
  await lockTempo();
  await visualizer.play(renderNoise({seconds: 8}));

  expect(await countTicks(renderNoise({seconds: 2}))).toBe(0);
});

test('a covered screen does not tick', async () => {
  await enableTick();
  await lockTempo();
  visualizer.setVisible(false);

  expect(await countTicks(FOUR_BEATS)).toBe(0);
});
