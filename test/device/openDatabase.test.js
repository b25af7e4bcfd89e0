import {fakeSqlite} from './fakes';

import {openDatabase} from '../../src/device/openDatabase';

const createInsert = value => ['INSERT INTO items VALUES (?)', [value]];

describe('opening', () => {
  test('uses the location that iOS excludes from backups', async () => {
    await openDatabase();

    expect(fakeSqlite.openOptions).toMatchObject({
      name: 'tactus.db',
      dblocation: 'nosync',
    });
  });

  test('rejects when the database does not open', async () => {
    fakeSqlite.canOpen = false;

    await expect(openDatabase()).rejects.toThrow('Could not open database');
  });

  test('succeeds on a retry after a failure', async () => {
    fakeSqlite.canOpen = false;
    await expect(openDatabase()).rejects.toThrow();

    fakeSqlite.canOpen = true;
    const driver = await openDatabase();

    expect(await driver.query('SELECT 7 AS value')).toEqual([{value: 7}]);
  });
});

describe('driver', () => {
  let driver;

  async function selectValues() {
    const rows = await driver.query('SELECT value FROM items ORDER BY rowid');
    return rows.map(row => row.value);
  }

  function failNextStatement(keyword, {rollsBack = false} = {}) {
    fakeSqlite.injectFault = sql => {
      if (sql.startsWith(keyword)) {
        fakeSqlite.injectFault = () => {};
        if (rollsBack) {
          fakeSqlite.database.run('ROLLBACK');
        }
        throw new Error(`${keyword} failed`);
      }
    };
  }

  beforeEach(async () => {
    driver = await openDatabase();
    await driver.write([['CREATE TABLE items (value UNIQUE)']]);
  });

  afterEach(() => jest.useRealTimers());

  test.each([124.5, 0, null, 'Café 🎧👩🏽‍🎤', `100% 'live' "mix"`])(
    'stores and reads %p unchanged',
    async value => {
      await driver.write([createInsert(value)]);

      expect(await selectValues()).toEqual([value]);
    },
  );

  test('binds query parameters', async () => {
    await driver.write([createInsert('a'), createInsert('b')]);

    expect(
      await driver.query('SELECT value FROM items WHERE value = ?', ['b']),
    ).toEqual([{value: 'b'}]);
  });

  test('rejects an invalid query with an Error', async () => {
    const result = driver.query('SELECT * FROM missing');

    await expect(result).rejects.toBeInstanceOf(Error);
    await expect(result).rejects.toThrow('no such table: missing');
  });

  test('rolls back the earlier statements of a failed write', async () => {
    await expect(
      driver.write([createInsert('a'), createInsert('a')]),
    ).rejects.toThrow('UNIQUE constraint failed');

    expect(await selectValues()).toEqual([]);
  });

  describe.each([
    ['BEGIN fails', 'BEGIN', {}],
    ['SQLite rolls back automatically', 'INSERT', {rollsBack: true}],
    ['COMMIT fails', 'COMMIT', {}],
  ])('when %s', (_, keyword, faultOptions) => {
    let writeError;

    beforeEach(async () => {
      failNextStatement(keyword, faultOptions);
      writeError = await driver
        .write([createInsert('a'), createInsert('b')])
        .catch(error => error);
    });

    test('the write rejects with the original error', () => {
      expect(writeError).toEqual(new Error(`${keyword} failed`));
    });

    test('nothing is stored', async () => {
      expect(await selectValues()).toEqual([]);
    });

    test('the next write succeeds', async () => {
      await driver.write([createInsert('c')]);

      expect(await selectValues()).toEqual(['c']);
    });
  });

  test('isolates concurrent operations', async () => {
    const results = await Promise.allSettled([
      driver.write([createInsert('a'), createInsert('a')]),
      selectValues(),
      driver.write([createInsert('b')]),
      selectValues(),
    ]);

    expect(results).toMatchObject([
      {status: 'rejected'},
      {value: []},
      {status: 'fulfilled'},
      {value: ['b']},
    ]);
  });

  test('times out when the library calls neither callback', async () => {
    jest.useFakeTimers();
    // The library prepends SELECT 1, and skips all callbacks if that fails.
    failNextStatement('SELECT 1');

    const result = selectValues().catch(error => error);
    await jest.advanceTimersByTimeAsync(5000);

    expect(await result).toEqual(new Error('SQLite timed out after 5000 ms'));
  });
});
