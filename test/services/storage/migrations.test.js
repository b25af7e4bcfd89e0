import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {migrateDatabase} from '../../../src/services/storage/migrateDatabase';
import {MIGRATIONS} from '../../../src/services/storage/migrations';
import version1Content from './fixtures/version1.json';
import {findAllReadings, openTestStorage} from './support';

// Written by release 1.0.0. Never regenerate it: it represents users' files.
const VERSION_1_PATH = join(__dirname, 'fixtures/version1.db');
const ADD_COLUMN = 'ALTER TABLE readings ADD COLUMN rating INTEGER';

const openVersion1 = () => openTestStorage(readFileSync(VERSION_1_PATH));

describe('a version 1 file', () => {
  test('keeps its readings', async () => {
    const {storage} = await openVersion1();

    expect(await findAllReadings(storage)).toEqual(version1Content.readings);
  });

  test('keeps its settings', async () => {
    const {storage} = await openVersion1();

    expect(await storage.getSettings()).toEqual(version1Content.settings);
  });

  test.each(version1Content.readings)(
    'finds $label by its label',
    async reading => {
      const {storage} = await openVersion1();

      const matches = await findAllReadings(storage, {
        searchText: reading.label,
      });

      expect(matches).toEqual([reading]);
    },
  );
});

test('pending migrations run in order and set the version', async () => {
  const {driver} = await openVersion1();
  const migrations = [
    ...MIGRATIONS,
    [ADD_COLUMN],
    ['UPDATE readings SET rating = 3'],
  ];

  await migrateDatabase(driver, migrations);

  expect(
    await driver.query('SELECT DISTINCT rating FROM readings', []),
  ).toEqual([{rating: 3}]);
  expect(await driver.query('PRAGMA user_version', [])).toEqual([
    {user_version: migrations.length},
  ]);
});

test('a failed migration leaves the file unchanged', async () => {
  const {driver, exportBytes} = await openVersion1();
  const migrations = [...MIGRATIONS, [ADD_COLUMN], ['DELETE FROM missing']];

  await expect(migrateDatabase(driver, migrations)).rejects.toThrow(
    'no such table',
  );
  expect(Buffer.from(exportBytes())).toEqual(readFileSync(VERSION_1_PATH));
});

test('a database at the latest version is not written to', async () => {
  const {driver} = await openTestStorage();
  await migrateDatabase(driver, MIGRATIONS);
  const write = jest.spyOn(driver, 'write');

  await migrateDatabase(driver, MIGRATIONS);

  expect(write).not.toHaveBeenCalled();
});
