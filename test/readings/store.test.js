import {DEFAULT_READINGS_QUERY} from '../../src/constants/readings';
import {createStore} from '../../src/stores';
import {
  deleteAllReadings,
  loadNextPage,
  loadReadings,
  selectReadingsLoadStatus,
  selectVisibleReadings,
  updateReading,
} from '../../src/stores/slices/readings';
import {selectSettings, updateSettings} from '../../src/stores/slices/settings';
import {insertReadings, openTestStorage} from '../services/storage/support';

let storage;
let store;

beforeEach(async () => {
  ({storage} = await openTestStorage());
  store = createStore(storage);
});

const searchReadings = searchText =>
  store.dispatch(loadReadings({...DEFAULT_READINGS_QUERY, searchText}));

const getVisibleReadings = () => selectVisibleReadings(store.getState());

describe('paging', () => {
  let readings;

  beforeEach(async () => {
    readings = await insertReadings(storage, Array(250).fill({}));
    await searchReadings('');
  });

  test('pages are appended up to the last reading', async () => {
    await store.dispatch(loadNextPage());
    await store.dispatch(loadNextPage());
    await store.dispatch(loadNextPage());

    expect(getVisibleReadings()).toEqual(readings.toReversed());
  });

  test('a page request does not replace a search in progress', async () => {
    await Promise.all([
      searchReadings('Track 249'),
      store.dispatch(loadNextPage()),
    ]);

    expect(getVisibleReadings()).toEqual([readings[249]]);
  });
});

test('a late response to an earlier search is ignored', async () => {
  const [opener, closer] = await insertReadings(storage, [
    {label: 'Opener'},
    {label: 'Closer'},
  ]);
  let resolveEarlierSearch;
  jest.spyOn(storage, 'findReadings').mockReturnValueOnce(
    new Promise(resolve => {
      resolveEarlierSearch = resolve;
    }),
  );
  const earlierSearch = searchReadings('opener');
  await searchReadings('closer');

  resolveEarlierSearch([opener]);
  await earlierSearch;

  expect(getVisibleReadings()).toEqual([closer]);
});

test('a renamed reading leaves the list if it no longer matches the search', async () => {
  const [reading] = await insertReadings(storage, [{label: 'Opener'}]);
  await searchReadings('opener');

  await store.dispatch(updateReading({...reading, label: 'Closer'}));

  expect(getVisibleReadings()).toEqual([]);
});

test('a list opened during deleteAllReadings finishes loading', async () => {
  await Promise.all([store.dispatch(deleteAllReadings()), searchReadings('')]);

  expect(selectReadingsLoadStatus(store.getState())).toBe('ready');
});

test('the settings before loading equal those of a new database', async () => {
  expect(selectSettings(store.getState())).toEqual(await storage.getSettings());
});

test('a failed settings change does not revert a concurrent change', async () => {
  jest
    .spyOn(storage, 'updateSettings')
    .mockRejectedValueOnce(new Error('disk I/O error'));

  await Promise.all([
    store.dispatch(updateSettings({hapticBeat: true})),
    store.dispatch(updateSettings({bpmRange: 'r80_200'})),
  ]);

  expect(selectSettings(store.getState())).toMatchObject({
    hapticBeat: false,
    bpmRange: 'r80_200',
  });
});
