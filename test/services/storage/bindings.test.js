import {SORT_ORDERS} from '../../../src/constants/readings';
import {createStorage} from '../../../src/services/storage';
import {findAllReadings, insertReadings, openTestStorage} from './support';

const convertIosParam = param => (param === '' ? null : param);

// The conversions in react-native-sqlite-storage's SQLitePlugin.java and SQLite.m.
const BINDING_RULES = [
  {
    platform: 'Android',
    convertQueryParam: param => String(param ?? ''),
    convertWriteParam: param => param,
  },
  {
    platform: 'iOS',
    convertQueryParam: convertIosParam,
    convertWriteParam: convertIosParam,
  },
];

describe.each(BINDING_RULES)('with $platform binding rules', rules => {
  let storage;

  beforeEach(async () => {
    const {driver} = await openTestStorage();
    storage = createStorage(async () => ({
      query: (sql, params) =>
        driver.query(sql, params.map(rules.convertQueryParam)),
      write: statements =>
        driver.write(
          statements.map(([sql, params]) => [
            sql,
            params.map(rules.convertWriteParam),
          ]),
        ),
    }));
  });

  test('empty search text matches every reading', async () => {
    const readings = await insertReadings(storage, [{}]);

    expect(await findAllReadings(storage, {searchText: ''})).toEqual(readings);
  });

  test('a BPM cursor is compared as a number', async () => {
    const [cursor, faster] = await insertReadings(storage, [
      {bpm: 96.4},
      {bpm: 124},
    ]);

    const page = await findAllReadings(storage, {
      sortOrder: SORT_ORDERS.BPM,
      cursor,
    });

    expect(page).toEqual([faster]);
  });

  test('a label that folds to an empty string is stored', async () => {
    const readings = await insertReadings(storage, [{label: '´'}]);

    expect(await findAllReadings(storage)).toEqual(readings);
  });
});
