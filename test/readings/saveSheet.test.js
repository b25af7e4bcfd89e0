import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, BackHandler} from 'react-native';
import {renderClickTrack} from '../../dev/audio/signals';
import {advanceTime, pressButton, renderApp} from '../support/renderApp';
import {findAllReadings, findLabels} from '../services/storage/support';
import {
  createSeededDevice,
  enterText,
  failNextWrite,
  sendEvent,
} from './support';

const TAP_TIME = new Date(2027, 0, 7, 21, 4);

async function renderSaveSheet() {
  const fixture = await createSeededDevice();
  const {play} = await renderApp(fixture.device);
  await play(renderClickTrack({bpm: 124, seconds: 6.5}));
  jest.setSystemTime(TAP_TIME);
  await pressButton('Save');
  return {...fixture, play};
}

const querySheet = () => screen.queryByLabelText('Save reading');

const pressScrim = () =>
  sendEvent(
    screen.getByTestId('sheet-scrim', {includeHiddenElements: true}),
    'press',
  );

test('Save stores the reading with trimmed text', async () => {
  const {storage} = await renderSaveSheet();

  await enterText('Label', '  Warmup track ');
  await enterText('Note', ' Long intro\n');
  await pressButton('Save');

  expect(await findAllReadings(storage)).toEqual([
    {
      id: expect.stringMatching(/^[0-9a-f-]{36}$/),
      label: 'Warmup track',
      note: 'Long intro',
      bpm: 124,
      confidence: expect.any(Number),
      createdAt: TAP_TIME.toISOString(),
      updatedAt: TAP_TIME.toISOString(),
    },
  ]);
});

test('Save closes the sheet and shows a toast', async () => {
  await renderSaveSheet();

  await pressButton('Save');

  expect(querySheet()).toBeNull();
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('blank fields are stored as the default label and a null note', async () => {
  const {storage} = await renderSaveSheet();

  await enterText('Label', '   ');
  await enterText('Note', '\n');
  await pressButton('Save');

  expect(await findAllReadings(storage)).toMatchObject([
    {label: 'Reading 21:04', note: null},
  ]);
});

test('the tempo is frozen when the sheet opens', async () => {
  const {storage, play} = await renderSaveSheet();

  await play(renderClickTrack({bpm: 100, seconds: 9}));
  await pressButton('Save');

  expect(screen.getByTestId('bpm-number')).not.toHaveTextContent('124.0');
  expect(await findAllReadings(storage)).toMatchObject([{bpm: 124}]);
});

test('a double tap saves once', async () => {
  const {database} = await renderSaveSheet();
  const write = jest.spyOn(database, 'write');
  const saveButton = screen.getByRole('button', {name: 'Save'});

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await advanceTime();

  expect(write).toHaveBeenCalledTimes(1);
});

test.each([
  ['Label', 60],
  ['Note', 200],
])('%s is limited to %i code points', async (label, maxLength) => {
  await renderSaveSheet();

  await enterText(label, '🥁'.repeat(maxLength + 1));

  expect(screen.getByLabelText(label)).toHaveDisplayValue(
    '🥁'.repeat(maxLength),
  );
  expect(screen.getByText(`${maxLength} / ${maxLength}`)).toBeOnTheScreen();
});

test('pasted line breaks are kept only in the note', async () => {
  const {storage} = await renderSaveSheet();

  await enterText('Label', 'Side A\r\nTrack 2');
  await enterText('Note', 'Side A\r\nTrack 2');
  await pressButton('Save');

  expect(await findAllReadings(storage)).toMatchObject([
    {label: 'Side A Track 2', note: 'Side A\nTrack 2'},
  ]);
});

describe('after a failed write', () => {
  let storage;

  beforeEach(async () => {
    const fixture = await renderSaveSheet();
    storage = fixture.storage;
    failNextWrite(fixture.database);
    await enterText('Label', 'Warmup track');
    await pressButton('Save');
  });

  test('the sheet shows the error and keeps its text', () => {
    expect(
      screen.getByRole('alert', {name: "Couldn't save reading"}),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Warmup track');
  });

  test('the screen reader announces the error', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Couldn't save reading",
    );
  });

  test('Save tries again', async () => {
    await pressButton('Save');

    expect(await findLabels(storage)).toEqual(['Warmup track']);
  });
});

describe('closing', () => {
  test('Cancel stores nothing', async () => {
    const {storage} = await renderSaveSheet();

    await enterText('Label', 'Warmup track');
    await pressButton('Cancel');

    expect(querySheet()).toBeNull();
    expect(await findAllReadings(storage)).toEqual([]);
  });

  test('a tap on the scrim closes an unedited sheet', async () => {
    await renderSaveSheet();

    await pressScrim();

    expect(querySheet()).toBeNull();
  });

  test('a tap on the scrim does not discard text without confirmation', async () => {
    await renderSaveSheet();
    await enterText('Label', 'Warmup track');

    await pressScrim();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Warmup track');
  });

  test("Android's system back asks before discarding text", async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderSaveSheet();
    await enterText('Label', 'Warmup track');
    const [, handleBackPress] = addBackListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.getByText('Discard this reading?')).toBeOnTheScreen();
  });
});
