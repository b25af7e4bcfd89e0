/* eslint-env jest */
import {View} from 'react-native';
import initSqlJs from 'sql.js';
import {createSqlJsDriver} from '../../dev/database/sqlJsDriver';
import {createFakeAudioSource} from './createFakeAudioSource';

/** A device with in-memory SQLite. Render it twice to simulate a restart. */
export async function createTestDevice() {
  const {Database} = await initSqlJs();
  const database = createSqlJsDriver(new Database());
  return {
    audioSource: createFakeAudioSource(),
    microphonePermission: {
      check: jest.fn(async () => true),
      request: jest.fn(async () => true),
      openSettings: jest.fn(),
    },
    openDatabase: jest.fn(async () => database),
    haptics: {tick: jest.fn()},
    keepAwake: {activate: jest.fn(), deactivate: jest.fn()},
    lowPower: {subscribe: jest.fn(() => () => {})},
    Gradient: View,
  };
}
