/* eslint-env jest */
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../src/App';
import {createTestDevice} from './createTestDevice';
import {playAudio} from './playAudio';

/** Runs pending promises and `durationMs` of fake timers. */
export const advanceTime = (durationMs = 0) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export async function pressButton(name) {
  await act(async () => {
    fireEvent.press(screen.getByRole('button', {name}));
  });
  await advanceTime();
}

/** Renders the whole app on `device`, under fake timers, up to its first screen. */
export async function renderApp(device) {
  device ??= await createTestDevice();
  jest.useFakeTimers();
  render(<App device={device} />);
  await advanceTime();
  return {
    device,
    play: samples => act(async () => playAudio(device.audioSource, samples)),
  };
}

/** Renders a fresh install and passes the permission primer. */
export async function renderLiveScreen(device) {
  const app = await renderApp(device);
  await pressButton('Allow microphone');
  return app;
}
