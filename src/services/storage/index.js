import {migrateDatabase} from './migrateDatabase';
import {MIGRATIONS} from './migrations';
import {
  deleteAllReadings,
  deleteReading,
  findReadings,
  insertReading,
  updateReading,
} from './readingsTable';
import {getSettings, updateSettings} from './settingsTable';

export {NEWER_SCHEMA_ERROR_CODE} from './migrateDatabase';

/**
 * Returns the app's database operations. The first call opens and migrates the
 * database; if that fails, the call rejects and the next call tries again.
 */
export function createStorage(openDatabase) {
  let databasePromise = null;

  async function openMigratedDatabase() {
    const database = await openDatabase();
    await migrateDatabase(database, MIGRATIONS);
    return database;
  }

  function getDatabase() {
    if (databasePromise === null) {
      databasePromise = openMigratedDatabase().catch(error => {
        databasePromise = null;
        throw error;
      });
    }
    return databasePromise;
  }

  function bindDatabase(operation) {
    return async argument => operation(await getDatabase(), argument);
  }

  return {
    findReadings: bindDatabase(findReadings),
    insertReading: bindDatabase(insertReading),
    updateReading: bindDatabase(updateReading),
    deleteReading: bindDatabase(deleteReading),
    deleteAllReadings: bindDatabase(deleteAllReadings),
    getSettings: bindDatabase(getSettings),
    updateSettings: bindDatabase(updateSettings),
  };
}
