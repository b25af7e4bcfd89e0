import {screen} from '@testing-library/react-native';
import {findAllReadings, findLabels} from '../services/storage/support';
import {pressButton} from '../support/renderApp';
import {
  EMPTY_STATE,
  enterText,
  failNextWrite,
  getRow,
  getRowLabels,
  pressDialogButton,
  renderReadingsScreen,
  sendEvent,
} from './support';

let database;
let readings;
let storage;

beforeEach(async () => {
  ({database, readings, storage} = await renderReadingsScreen([
    {label: 'Opener', note: 'Long intro', bpm: 132.5},
  ]));
  await sendEvent(getRow('Opener'), 'press');
});

test('the screen shows the figures of the reading', () => {
  expect(screen.getByTestId('bpm-number')).toHaveTextContent('132.5');
  expect(screen.getByText('86% confidence')).toBeOnTheScreen();
  expect(screen.getByText('4 Jan 2020, 21:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Half time: 66.3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Double time: 265.0')).toBeOnTheScreen();
  expect(screen.getByLabelText(/steps per minute: 132.5/)).toBeOnTheScreen();
});

describe('"Save changes"', () => {
  test('is disabled without an edit', () => {
    expect(screen.getByRole('button', {name: 'Save changes'})).toBeDisabled();
  });

  test('stores the label, note and time of the edit', async () => {
    await enterText('Label', 'Closer');
    await enterText('Note', '');
    await pressButton('Save changes');

    expect(await findAllReadings(storage)).toEqual([
      {
        ...readings[0],
        label: 'Closer',
        note: null,
        updatedAt: new Date().toISOString(),
      },
    ]);
  });

  test('returns to the updated list', async () => {
    await enterText('Label', 'Closer');
    await pressButton('Save changes');

    expect(getRowLabels()).toEqual(['Closer']);
  });

  test('replaces a blank label with the default for createdAt', async () => {
    await enterText('Label', ' ');
    await pressButton('Save changes');

    expect(await findLabels(storage)).toEqual(['Reading 21:00']);
  });
});

describe('a failed rename', () => {
  beforeEach(async () => {
    failNextWrite(database);
    await enterText('Label', 'Closer');
    await pressButton('Save changes');
  });

  test('shows an error and keeps the edit', () => {
    expect(screen.getByText("Couldn't save reading")).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Closer');
  });

  test('leaves the list unchanged', async () => {
    await pressButton('Back');
    await pressButton('Discard');

    expect(getRowLabels()).toEqual(['Opener']);
  });
});

describe('Back', () => {
  test('returns to the list without an edit', async () => {
    await pressButton('Back');

    expect(getRowLabels()).toEqual(['Opener']);
  });

  test('then "Keep editing" keeps the edit', async () => {
    await enterText('Note', 'Short intro');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Short intro');
  });

  test('then "Discard" stores nothing', async () => {
    await enterText('Note', 'Short intro');

    await pressButton('Back');
    await pressButton('Discard');

    expect(getRowLabels()).toEqual(['Opener']);
    expect(await findAllReadings(storage)).toEqual(readings);
  });
});

describe('Delete', () => {
  const DIALOG_TITLE = 'Delete this reading?';

  beforeEach(() => pressButton('Delete'));

  test('removes the reading after confirmation and returns to the list', async () => {
    await pressDialogButton(DIALOG_TITLE, 'Delete');

    expect(screen.getByText(EMPTY_STATE)).toBeOnTheScreen();
    expect(await findAllReadings(storage)).toEqual([]);
  });

  test('keeps the reading when cancelled', async () => {
    await pressDialogButton(DIALOG_TITLE, 'Cancel');

    expect(await findAllReadings(storage)).toEqual(readings);
  });

  test('shows an error and keeps the screen open when the write fails', async () => {
    failNextWrite(database);

    await pressDialogButton(DIALOG_TITLE, 'Delete');

    expect(screen.getByText("Couldn't delete reading")).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Opener');
  });
});
