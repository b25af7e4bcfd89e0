import {advanceTime, pressButton, renderLiveScreen} from '../support/renderApp';

let device;

function isScreenKeptAwake() {
  const {activate, deactivate} = device.keepAwake;
  return activate.mock.calls.length > deactivate.mock.calls.length;
}

beforeEach(async () => {
  ({device} = await renderLiveScreen());
});

test('the screen stays awake while measuring', () => {
  expect(isScreenKeptAwake()).toBe(true);
});

test('Pause lets the screen sleep', async () => {
  await advanceTime(300);
  await pressButton('Pause');

  expect(isScreenKeptAwake()).toBe(false);
});

test('another screen on top lets it sleep while listening continues', async () => {
  await pressButton('Settings');

  expect(isScreenKeptAwake()).toBe(false);
  expect(device.audioSource.isCapturing).toBe(true);
});
