import {screen} from '@testing-library/react-native';
import {findAllReadings} from '../services/storage/support';
import {pressButton, renderApp} from '../support/renderApp';
import {
  createSeededDevice,
  deleteRow,
  failNextWrite,
  pressControl,
  pressDialogButton,
  renderReadingsScreen,
} from './support';

async function renderSettingsScreen() {
  const fixture = await createSeededDevice([{}, {}]);
  await renderApp(fixture.device);
  await pressButton('Settings');
  return fixture;
}

async function answerDeleteAllDialog(buttonName) {
  await pressButton('Delete all saved readings');
  await pressDialogButton('Delete all saved readings?', buttonName);
}

const getHapticSwitch = () =>
  screen.getByRole('switch', {name: 'Haptic tick on beat'});

test.each([
  ['radio', 'Disco', {defaultVisualizer: 'mirrorball'}],
  ['radio', '60–180', {bpmRange: 'r60_180'}],
  ['radio', '80–200', {bpmRange: 'r80_200'}],
  ['switch', 'Keep screen awake', {keepAwake: false}],
  ['switch', 'Haptic tick on beat', {hapticBeat: true}],
])('the %s %p stores %p', async (role, name, expectedSettings) => {
  const {storage} = await renderSettingsScreen();

  await pressControl(role, name);

  expect(await storage.getSettings()).toMatchObject(expectedSettings);
});

test('a change is shown before its write completes', async () => {
  const {database} = await renderSettingsScreen();
  jest.spyOn(database, 'write').mockReturnValue(new Promise(() => {}));

  await pressControl('switch', 'Haptic tick on beat');

  expect(getHapticSwitch()).toBeChecked();
});

test('a failed change shows an error and is reverted', async () => {
  const {database} = await renderSettingsScreen();
  failNextWrite(database);

  await pressControl('switch', 'Haptic tick on beat');

  expect(screen.getByText("Couldn't save setting")).toBeOnTheScreen();
  expect(getHapticSwitch()).not.toBeChecked();
});

test('a failed load is reported until a retry succeeds', async () => {
  const {device, storage} = await createSeededDevice();
  await storage.updateSettings({hapticBeat: true});
  device.openDatabase.mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp(device);
  await pressButton('Settings');
  expect(screen.getByText(/Couldn't load your settings/)).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(getHapticSwitch()).toBeChecked();
});

describe('"Delete all saved readings"', () => {
  test('removes every reading after confirmation', async () => {
    const {storage} = await renderSettingsScreen();

    await answerDeleteAllDialog('Delete all');

    expect(screen.getByText('All readings deleted')).toBeOnTheScreen();
    expect(await findAllReadings(storage)).toEqual([]);
  });

  test('keeps the readings when cancelled', async () => {
    const {storage} = await renderSettingsScreen();

    await answerDeleteAllDialog('Cancel');

    expect(await findAllReadings(storage)).toHaveLength(2);
  });

  test('shows an error when the write fails', async () => {
    const {database} = await renderSettingsScreen();
    failNextWrite(database);

    await answerDeleteAllDialog('Delete all');

    expect(screen.getByText("Couldn't delete readings")).toBeOnTheScreen();
  });

  test('removes a pending Undo', async () => {
    await renderReadingsScreen([{label: 'Opener'}]);
    await deleteRow('Opener');
    await pressButton('Back');
    await pressButton('Settings');

    await answerDeleteAllDialog('Delete all');
    await pressButton('Back');
    await pressButton('Saved readings');

    expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
  });
});
