import {act, screen} from '@testing-library/react-native';
import {
  renderGroove,
  renderNoise,
  renderSilence,
} from '../../dev/audio/signals';
import {advanceTime, pressButton, renderLiveScreen} from '../support/renderApp';

const GROOVE = renderGroove({bpm: 124, seconds: 7});

const getSaveButton = () => screen.getByRole('button', {name: 'Save'});

function expectDimmedTempo(statusLabel) {
  expect(screen.getByText(statusLabel)).toBeOnTheScreen();
  expect(screen.getByTestId('tempo')).toHaveTextContent('124.0');
  expect(screen.getByTestId('tempo')).toHaveStyle({opacity: 0.55});
  expect(getSaveButton()).toBeEnabled();
}

function expectNoTempo(statusLabel) {
  expect(screen.getByText(statusLabel)).toBeOnTheScreen();
  expect(screen.queryByTestId('tempo')).toBeNull();
  expect(getSaveButton()).toBeDisabled();
}

let device;
let play;

beforeEach(async () => {
  ({device, play} = await renderLiveScreen());
});

describe('before the first result', () => {
  test('warm-up counts down', async () => {
    await play(renderGroove({bpm: 124, seconds: 3.2}));

    expectNoTempo('Listening…');
    expect(screen.getByText('First result in 3 s')).toBeOnTheScreen();
  });

  test('noise is unclear', async () => {
    await play(renderNoise({seconds: 7}));

    expectNoTempo('Beat unclear');
  });

  test('Pause has no number to keep', async () => {
    await pressButton('Pause');
    await advanceTime(300);

    expectNoTempo('Paused');
  });

  test('a clipping microphone is too loud', async () => {
    await play(renderNoise({seconds: 1}).map(Math.sign));

    expect(
      screen.getByText('Too loud', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/Input too loud/)).toBeOnTheScreen();
  });
});

describe('after a lock', () => {
  beforeEach(() => play(GROOVE));

  test('the tempo shows with its half and double', () => {
    for (const text of ['Locked', '124.0', '62.0', '248.0']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('Pause keeps the number', async () => {
    await pressButton('Pause');

    expectDimmedTempo('Paused');
  });

  test('Pause stops the microphone', async () => {
    await pressButton('Pause');

    expect(device.audioSource.isCapturing).toBe(false);
  });

  test('Resume restarts warm-up', async () => {
    await pressButton('Pause');
    await pressButton('Resume');
    await advanceTime(300);

    expectNoTempo('Listening…');
  });

  test('an interruption keeps the number', () => {
    act(() => device.audioSource.emitInterrupt(true));

    expectDimmedTempo('Interrupted');
  });

  test('the first result after an interruption is the new tempo', async () => {
    act(() => [true, false].forEach(device.audioSource.emitInterrupt));
    await play(renderGroove({bpm: 100, seconds: 7}));

    expect(screen.getByText('100.0')).toBeOnTheScreen();
  });

  test('silence hides the number', async () => {
    await play(renderSilence({seconds: 4}));

    expectNoTempo('No sound detected');
  });
});
