/* eslint-env jest */
// Fakes the patched SQLite.m and SQLitePlugin.java, on sql.js.
import {NativeModules, Platform} from 'react-native';
import initSqlJs from 'sql.js';

const IS_ANDROID = Platform.OS === 'android';

const scheduleCallback = callback => Promise.resolve().then(callback);

// The library captures setImmediate when it loads. In React Native that is a
// microtask, whereas Node's would escape the fake timers.
const nodeSetImmediate = global.setImmediate;
global.setImmediate = scheduleCallback;
const SQLite = require('react-native-sqlite-storage');
global.setImmediate = nodeSetImmediate;

export const fakeSqlite = {};

beforeEach(async () => {
  const {Database} = await initSqlJs();
  Object.assign(fakeSqlite, {
    database: new Database(),
    openOptions: null,
    canOpen: true,
    // Receives each statement's SQL, and fails that statement by throwing.
    injectFault: () => {},
  });
});

afterEach(async () => {
  // The library's JavaScript caches open connections by name.
  if (fakeSqlite.openOptions) {
    await new Promise(resolve =>
      SQLite.deleteDatabase(fakeSqlite.openOptions, resolve),
    );
  }
  fakeSqlite.database.close();
});

function convertParams(sql, params) {
  const keepsTypes = !IS_ANDROID || /^\s*(insert|update|delete)\s/i.test(sql);
  return keepsTypes ? params : params.map(param => String(param ?? ''));
}

function executeStatement({sql, params}) {
  try {
    fakeSqlite.injectFault(sql);
    const rows = [];
    fakeSqlite.database.each(sql, convertParams(sql, params), row =>
      rows.push(row),
    );
    const result = IS_ANDROID && rows.length === 0 ? {} : {rows};
    return {type: 'success', result};
  } catch ({message}) {
    return {type: 'error', result: IS_ANDROID ? {message} : {message, code: 0}};
  }
}

NativeModules.SQLite = {
  open(options, onSuccess, onError) {
    fakeSqlite.openOptions = options;
    scheduleCallback(() =>
      fakeSqlite.canOpen
        ? onSuccess('Database opened')
        : onError('Unable to open database'),
    );
  },
  backgroundExecuteSqlBatch({executes}, onSuccess) {
    // A failed statement does not stop the rest of its batch.
    scheduleCallback(() => onSuccess(executes.map(executeStatement)));
  },
  delete(options, onSuccess) {
    scheduleCallback(onSuccess);
  },
};
