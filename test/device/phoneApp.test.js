import {fakeDisplay, fakeMicrophone, fakePermission, fakeSqlite} from './fakes';

import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppRegistry, AppState} from 'react-native';

import {renderClickTrack, renderSilence} from '../../dev/audio/signals';
import {emitAppState} from '../support/emitAppState';
import {playAudio} from '../support/playAudio';
import {advanceTime, pressButton} from '../support/renderApp';

const CLICK_TRACK = renderClickTrack({bpm: 120, seconds: 7});

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [[appName, getRootComponent]] = registerComponent.mock.calls;

async function launchApp() {
  const RootComponent = getRootComponent();
  jest.useFakeTimers();
  render(<RootComponent />);
  await advanceTime();
  await pressButton('Allow microphone');
}

function playSamples(samples) {
  const emitChunk = chunk => fakeMicrophone.playSamples(chunk);
  return act(async () => playAudio({emitChunk}, samples));
}

test('registers the component that the native projects start', () => {
  expect(appName).toBe('Tactus');
});

test('turns base64 chunks into a BPM on screen', async () => {
  await launchApp();

  await playSamples(CLICK_TRACK);

  expect(screen.getByTestId('bpm-number')).toHaveTextContent('120.0');
});

test('saves a reading through the SQLite library', async () => {
  await launchApp();
  await playSamples(CLICK_TRACK);

  await pressButton('Save');
  fireEvent.changeText(screen.getByLabelText('Label'), 'Encore 🎧');
  await pressButton('Save');

  const [{values}] = fakeSqlite.database.exec(
    'SELECT label, bpm FROM readings',
  );
  expect(values).toEqual([['Encore 🎧', 120]]);
});

test('leaves the microphone uninitialized when permission is denied', async () => {
  fakePermission.isPromptAccepted = false;

  await launchApp();

  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  expect(fakeMicrophone.options).toBeNull();
});

test('shows an interruption for as long as the input is all zeros', async () => {
  await launchApp();

  await playSamples(renderSilence({seconds: 5}));
  expect(screen.getByText('Interrupted')).toBeOnTheScreen();

  await playSamples(renderClickTrack({bpm: 120, seconds: 1}));
  expect(screen.getByText('Listening…')).toBeOnTheScreen();
});

test('recovers when the native recorder stops delivering chunks', async () => {
  await launchApp();

  fakeMicrophone.isStalled = true;
  await playSamples(renderClickTrack({bpm: 120, seconds: 9}));

  expect(screen.getByTestId('bpm-number')).toHaveTextContent('120.0');
});

test('Pause releases the microphone and the display', async () => {
  await launchApp();
  await advanceTime(500);
  expect(fakeMicrophone.isRecording).toBe(true);
  expect(fakeDisplay.isKeptAwake).toBe(true);

  await pressButton('Pause');

  expect(fakeMicrophone.isRecording).toBe(false);
  expect(fakeDisplay.isKeptAwake).toBe(false);
});

test('the background releases the microphone without waiting for a timer', async () => {
  AppState.addEventListener.mockClear();
  await launchApp();
  expect(fakeMicrophone.isRecording).toBe(true);

  await emitAppState('background');

  expect(fakeMicrophone.isRecording).toBe(false);
});
