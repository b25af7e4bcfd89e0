import {screen} from '@testing-library/react-native';
import {createTestDevice} from '../support/createTestDevice';
import {pressButton, renderApp, renderLiveScreen} from '../support/renderApp';

test('the system prompt and the microphone wait for the primer button', async () => {
  const {device} = await renderApp();

  expect(screen.getByRole('button', {name: 'Allow microphone'})).toBeEnabled();
  expect(device.microphonePermission.request).not.toHaveBeenCalled();
  expect(device.audioSource.calls).toEqual([]);
});

test('one press shows one prompt and starts listening', async () => {
  const {device} = await renderLiveScreen();

  expect(screen.getByText('Listening…')).toBeOnTheScreen();
  expect(device.microphonePermission.request).toHaveBeenCalledTimes(1);
  expect(device.audioSource.calls).toEqual(['start']);
});

test('a later launch starts listening without the primer', async () => {
  const {device} = await renderLiveScreen();
  screen.unmount();

  await renderApp(device);

  expect(screen.getByText('Listening…')).toBeOnTheScreen();
  expect(device.audioSource.calls).toEqual(['start', 'stop', 'start']);
});

test('a denial leads to a button that opens the system settings', async () => {
  const device = await createTestDevice();
  device.microphonePermission.request.mockResolvedValue(false);
  await renderLiveScreen(device);

  await pressButton('Open Settings');

  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  expect(device.microphonePermission.openSettings).toHaveBeenCalledTimes(1);
  expect(device.audioSource.calls).toEqual([]);
});

test('the primer closes even if its setting cannot be written', async () => {
  const {device} = await renderApp();
  jest
    .spyOn(await device.openDatabase(), 'write')
    .mockRejectedValue(new Error('disk full'));

  await pressButton('Allow microphone');

  expect(screen.getByText('Listening…')).toBeOnTheScreen();
});

test('listening starts when the database does not open', async () => {
  const device = await createTestDevice();
  device.openDatabase.mockRejectedValue(new Error('file is not a database'));

  await renderApp(device);

  expect(screen.getByText('Listening…')).toBeOnTheScreen();
  expect(device.audioSource.isCapturing).toBe(true);
});
