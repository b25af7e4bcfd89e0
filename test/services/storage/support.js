import initSqlJs from 'sql.js';
import {createSqlJsDriver} from '../../../dev/database/sqlJsDriver';
import {DEFAULT_READINGS_QUERY} from '../../../src/constants/readings';
import {createStorage} from '../../../src/services/storage';

/** Opens an in-memory SQLite database, empty or from `fileBytes`. */
export async function openTestStorage(fileBytes) {
  const {Database} = await initSqlJs();
  const sqlJsDatabase = new Database(fileBytes);
  const driver = createSqlJsDriver(sqlJsDatabase);
  return {
    driver,
    storage: createStorage(async () => driver),
    exportBytes: () => sqlJsDatabase.export(),
  };
}

/** Returns one reading per entry of `overridesList`, each newer than the last. */
function createReadings(overridesList) {
  return overridesList.map((overrides, index) => {
    const createdAt = new Date(2020, 0, 4, 21, index).toISOString();
    return {
      id: `id-${String(index).padStart(5, '0')}`,
      label: `Track ${index}`,
      note: null,
      bpm: 124,
      confidence: 0.86,
      createdAt,
      updatedAt: createdAt,
      ...overrides,
    };
  });
}

export async function insertReadings(storage, overridesList) {
  const readings = createReadings(overridesList);
  for (const reading of readings) {
    await storage.insertReading(reading);
  }
  return readings;
}

export function findAllReadings(storage, query) {
  return storage.findReadings({
    ...DEFAULT_READINGS_QUERY,
    limit: 1000,
    ...query,
  });
}

export async function findLabels(storage, query) {
  const readings = await findAllReadings(storage, query);
  return readings.map(({label}) => label);
}
