/* eslint-env jest */
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {createStorage} from '../../src/services/storage';
import {insertReadings} from '../services/storage/support';
import {createTestDevice} from '../support/createTestDevice';
import {advanceTime, pressButton, renderApp} from '../support/renderApp';

const ROW_NAME_PATTERN = /^(.*) [\d.]+ \([\d.]+ \/ [\d.]+\), /;

export const EMPTY_STATE = 'No saved readings yet. Tap Save while measuring.';

/** Returns a device that has passed the primer and has saved readings, oldest first. */
export async function createSeededDevice(overridesList = []) {
  const device = await createTestDevice();
  const database = await device.openDatabase();
  const storage = createStorage(async () => database);
  await storage.updateSettings({permissionPrimerSeen: true});
  const readings = await insertReadings(storage, overridesList);
  return {device, database, storage, readings};
}

export async function renderReadingsScreen(overridesList) {
  const fixture = await createSeededDevice(overridesList);
  await renderApp(fixture.device);
  await pressButton('Saved readings');
  return fixture;
}

export function failNextWrite(database) {
  jest
    .spyOn(database, 'write')
    .mockRejectedValueOnce(new Error('database or disk is full'));
}

/** Fires an event and runs the promises that it starts. */
export async function sendEvent(element, eventName, eventData) {
  await act(async () => {
    fireEvent(element, eventName, eventData);
  });
  await advanceTime();
}

export const pressControl = (role, name) =>
  sendEvent(screen.getByRole(role, {name}), 'press');

export const enterText = (label, text) =>
  sendEvent(screen.getByLabelText(label), 'changeText', text);

export async function pressDialogButton(title, name) {
  const dialog = screen.getAllByLabelText(title).at(-1);
  await sendEvent(within(dialog).getByRole('button', {name}), 'press');
}

export const getRow = label =>
  screen.getByRole('button', {name: new RegExp(`^${label} \\d`)});

export const getRowLabels = () =>
  screen
    .queryAllByLabelText(ROW_NAME_PATTERN)
    .map(row => row.props.accessibilityLabel.match(ROW_NAME_PATTERN)[1]);

/** Deletes a row with the screen reader's action. A browser test covers the swipe. */
export const deleteRow = label =>
  sendEvent(getRow(label), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
