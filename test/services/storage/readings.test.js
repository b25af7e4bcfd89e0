import fc from 'fast-check';
import {SORT_ORDERS} from '../../../src/constants/readings';
import {
  findAllReadings,
  findLabels,
  insertReadings,
  openTestStorage,
} from './support';

let storage;

beforeEach(async () => {
  ({storage} = await openTestStorage());
});

describe('writes', () => {
  test.each([
    ['quotes', `Rock 'n' "roll"`],
    ['SQL syntax', "'); DROP TABLE readings; --"],
    ['wildcards and placeholders', '100% _ ? :id $1 \\'],
    ['emoji', '👩🏽‍🎤 encore 🔥'],
    ['right-to-left script', 'أغنية שיר'],
    ['digits only', '0124.50'],
  ])('text with %s is stored unchanged', async (_, text) => {
    const readings = await insertReadings(storage, [{label: text, note: text}]);

    expect(await findAllReadings(storage)).toEqual(readings);
  });

  test.each([{bpm: NaN}, {bpm: 0}, {confidence: 1.01}])(
    '%p is rejected',
    async overrides => {
      await expect(insertReadings(storage, [overrides])).rejects.toThrow(
        'constraint failed',
      );
    },
  );

  test('an update changes only the label, note and updatedAt of one reading', async () => {
    const [older, newer] = await insertReadings(storage, [{}, {}]);
    const changes = {
      label: 'Renamed',
      note: 'In A minor',
      updatedAt: '2021-01-01T00:00:00.000Z',
    };

    await storage.updateReading({...older, ...changes, bpm: 99});

    expect(await findAllReadings(storage)).toEqual([
      newer,
      {...older, ...changes},
    ]);
  });

  test('deleteReading removes one reading', async () => {
    const [older, newer] = await insertReadings(storage, [{}, {}]);

    await storage.deleteReading(older.id);

    expect(await findAllReadings(storage)).toEqual([newer]);
  });

  test('deleteAllReadings removes the readings and keeps the settings', async () => {
    await insertReadings(storage, [{}, {}]);
    await storage.updateSettings({hapticBeat: true});

    await storage.deleteAllReadings();

    expect(await findAllReadings(storage)).toEqual([]);
    expect(await storage.getSettings()).toMatchObject({hapticBeat: true});
  });
});

describe('order', () => {
  test('by date is newest first', async () => {
    await insertReadings(storage, [{label: 'old'}, {label: 'new'}]);

    expect(await findLabels(storage)).toEqual(['new', 'old']);
  });

  test('by BPM is slowest first, and newest first at equal BPM', async () => {
    await insertReadings(storage, [
      {label: 'slow', bpm: 96.4},
      {label: 'old tie', bpm: 124},
      {label: 'fast', bpm: 174},
      {label: 'new tie', bpm: 124},
    ]);

    const labels = await findLabels(storage, {sortOrder: SORT_ORDERS.BPM});

    expect(labels).toEqual(['slow', 'new tie', 'old tie', 'fast']);
  });
});

describe('paging', () => {
  test('consecutive pages equal the unpaged result', async () => {
    // Few distinct values, so that page boundaries fall inside ties.
    const overridesArbitrary = fc.record({
      label: fc.constantFrom('house', 'dub'),
      bpm: fc.constantFrom(87.2, 124, 124.1),
      createdAt: fc.constantFrom(
        '2020-01-01T10:00:00.000Z',
        '2020-01-02T10:00:00.000Z',
      ),
    });
    const queryArbitrary = fc.record({
      searchText: fc.constantFrom('', 'dub'),
      sortOrder: fc.constantFrom(...Object.values(SORT_ORDERS)),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(overridesArbitrary, {maxLength: 20}),
        queryArbitrary,
        fc.integer({min: 1, max: 4}),
        async (overridesList, query, limit) => {
          await storage.deleteAllReadings();
          await insertReadings(storage, overridesList);

          const pagedReadings = [];
          let page;
          do {
            const cursor = pagedReadings.at(-1);
            page = await storage.findReadings({...query, limit, cursor});
            pagedReadings.push(...page);
          } while (page.length === limit);

          expect(pagedReadings).toEqual(await findAllReadings(storage, query));
        },
      ),
      {seed: 1, numRuns: 100},
    );
  });

  test('a cursor stays valid after its reading is deleted', async () => {
    const [oldest, cursor] = await insertReadings(storage, [{}, {}, {}]);

    await storage.deleteReading(cursor.id);

    expect(await findAllReadings(storage, {cursor})).toEqual([oldest]);
  });
});
