import {screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {findAllReadings, findLabels} from '../services/storage/support';
import {emitAppState} from '../support/emitAppState';
import {advanceTime, pressButton} from '../support/renderApp';
import {
  deleteRow,
  failNextWrite,
  getRowLabels,
  pressControl,
  renderReadingsScreen,
} from './support';

let database;
let readings;
let storage;

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  ({database, readings, storage} = await renderReadingsScreen([
    {label: 'Closer'},
    {label: 'Opener'},
  ]));
  await deleteRow('Opener');
});

test('the row leaves the list immediately', () => {
  expect(getRowLabels()).toEqual(['Closer']);
});

test('the row stays hidden when the list reloads', async () => {
  await pressControl('radio', 'By BPM');

  expect(getRowLabels()).toEqual(['Closer']);
});

test('the row leaves the database after 5 s', async () => {
  await advanceTime(4999);
  expect(await findLabels(storage)).toEqual(['Opener', 'Closer']);

  await advanceTime(1);

  expect(await findLabels(storage)).toEqual(['Closer']);
  expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
});

test('the deletion completes after the screen is closed', async () => {
  await pressButton('Back');
  await advanceTime(5000);

  expect(await findLabels(storage)).toEqual(['Closer']);
});

test.each([
  ['background', ['Closer']],
  ['inactive', ['Opener', 'Closer']],
])(
  'app state %p leaves %p in the database',
  async (appState, expectedLabels) => {
    await emitAppState(appState);

    expect(await findLabels(storage)).toEqual(expectedLabels);
  },
);

test('Undo restores every pending row unchanged', async () => {
  await deleteRow('Closer');
  expect(screen.getByText('2 readings deleted')).toBeOnTheScreen();

  await pressButton('Undo');
  await advanceTime(5000);

  expect(getRowLabels()).toEqual(['Opener', 'Closer']);
  expect(await findAllReadings(storage)).toEqual(readings.toReversed());
});

test('Undo does not restore a row whose timeout has expired', async () => {
  await advanceTime(3000);
  await deleteRow('Closer');
  await advanceTime(3000);

  await pressButton('Undo');

  expect(getRowLabels()).toEqual(['Closer']);
});

test('deleting a restored row starts a new timeout', async () => {
  await advanceTime(3000);
  await pressButton('Undo');

  await deleteRow('Opener');
  await advanceTime(3000);

  expect(await findLabels(storage)).toContain('Opener');
});

test('a failed deletion shows an error and restores the row', async () => {
  failNextWrite(database);

  await advanceTime(5000);

  expect(screen.getByText("Couldn't delete reading")).toBeOnTheScreen();
  expect(getRowLabels()).toEqual(['Opener', 'Closer']);
});
