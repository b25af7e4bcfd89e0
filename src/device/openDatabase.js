import SQLite from 'react-native-sqlite-storage';

const DATABASE_NAME = 'tactus.db';
// On iOS this is Library/LocalDatabase, which is excluded from backups.
const DATABASE_LOCATION = 'default';
const TIMEOUT_MS = 5000;

/**
 * Wraps one call of the library's callback API, which calls neither callback
 * after some errors. Its promise API resolves even when opening fails.
 */
function callWithTimeout(callLibrary) {
  let timeoutId;
  return new Promise((resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new Error(`SQLite timed out after ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
    // Native errors arrive as plain objects.
    callLibrary(resolve, ({message}) => reject(new Error(message)));
  }).finally(() => clearTimeout(timeoutId));
}

function createDriver(connection) {
  let lastOperation = Promise.resolve();

  // A transaction takes several calls, and no other operation may run between them.
  function enqueueOperation(runOperation) {
    lastOperation = lastOperation.then(runOperation, runOperation);
    return lastOperation;
  }

  async function executeSql(sql, params) {
    const {rows} = await callWithTimeout((onSuccess, onError) =>
      connection.executeSql(sql, params, onSuccess, onError),
    );
    return rows.raw();
  }

  // The library's own transactions are not atomic: its native side runs the
  // rest of a batch after a failed BEGIN or an automatic rollback.
  async function executeTransaction(statements) {
    try {
      await executeSql('BEGIN');
      for (const [sql, params] of statements) {
        await executeSql(sql, params);
      }
      await executeSql('COMMIT');
    } catch (error) {
      // ROLLBACK fails when no transaction is open, which must not hide `error`.
      await executeSql('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  return {
    query: (sql, params) => enqueueOperation(() => executeSql(sql, params)),
    write: statements => enqueueOperation(() => executeTransaction(statements)),
  };
}

export async function openDatabase() {
  const connection = await callWithTimeout((onSuccess, onError) =>
    SQLite.openDatabase(
      {name: DATABASE_NAME, location: DATABASE_LOCATION},
      onSuccess,
      onError,
    ),
  );
  return createDriver(connection);
}
