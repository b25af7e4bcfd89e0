import {screen} from '@testing-library/react-native';
import {createTestDevice} from '../support/createTestDevice';
import {pressButton, renderLiveScreen} from '../support/renderApp';

let device;

beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  device = await createTestDevice();
  device.keepAwake.activate.mockImplementationOnce(() => {
    throw new Error('native module failed');
  });
  await renderLiveScreen(device);
});

afterEach(() => console.error.mockRestore());

test('an error shows a message and releases the microphone', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(device.audioSource.calls).toEqual(['start', 'stop']);
});

test('Restart listens again', async () => {
  await pressButton('Restart');

  expect(screen.getByText('Listening…')).toBeOnTheScreen();
  expect(device.audioSource.isCapturing).toBe(true);
});
