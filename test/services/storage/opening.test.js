import {
  NEWER_SCHEMA_ERROR_CODE,
  createStorage,
} from '../../../src/services/storage';
import {MIGRATIONS} from '../../../src/services/storage/migrations';
import {findAllReadings, insertReadings, openTestStorage} from './support';

test('concurrent operations share one connection', async () => {
  const {driver} = await openTestStorage();
  const openDatabase = jest.fn().mockResolvedValue(driver);
  const storage = createStorage(openDatabase);

  await Promise.all([storage.getSettings(), findAllReadings(storage)]);

  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test('the operation after a failed open tries again', async () => {
  const {driver} = await openTestStorage();
  const storage = createStorage(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('disk I/O error'))
      .mockResolvedValue(driver),
  );

  await expect(findAllReadings(storage)).rejects.toThrow('disk I/O error');
  await expect(findAllReadings(storage)).resolves.toEqual([]);
});

test('a database with a newer schema is rejected and left unchanged', async () => {
  const {driver, storage, exportBytes} = await openTestStorage();
  await insertReadings(storage, [{}]);
  await driver.write([[`PRAGMA user_version = ${MIGRATIONS.length + 1}`, []]]);
  const expectedBytes = exportBytes();
  const reopenedStorage = createStorage(async () => driver);

  await expect(reopenedStorage.deleteAllReadings()).rejects.toMatchObject({
    code: NEWER_SCHEMA_ERROR_CODE,
  });
  expect(exportBytes()).toEqual(expectedBytes);
});

test('a corrupt file is rejected without a write', async () => {
  const {driver, storage} = await openTestStorage(new Uint8Array(4096).fill(7));
  const write = jest.spyOn(driver, 'write');

  await expect(storage.getSettings()).rejects.toThrow('not a database');
  expect(write).not.toHaveBeenCalled();
});
