import {get, set} from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {createSqlJsDriver} from './sqlJsDriver';

const DATABASE_KEY = 'tactus.db';

/** Opens SQLite in memory and copies it to IndexedDB after each write. */
export async function openBrowserDatabase() {
  const [{Database}, fileBytes] = await Promise.all([
    initSqlJs({locateFile: () => wasmUrl}),
    get(DATABASE_KEY),
  ]);
  const sqlJsDatabase = new Database(fileBytes);
  const driver = createSqlJsDriver(sqlJsDatabase);

  return {
    query: driver.query,
    async write(statements) {
      await driver.write(statements);
      await set(DATABASE_KEY, sqlJsDatabase.export());
    },
  };
}
