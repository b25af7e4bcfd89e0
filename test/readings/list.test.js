import {screen} from '@testing-library/react-native';
import {advanceTime, pressButton, renderApp} from '../support/renderApp';
import {
  EMPTY_STATE,
  createSeededDevice,
  enterText,
  getRow,
  getRowLabels,
  pressControl,
  renderReadingsScreen,
} from './support';

const TRACKS = [
  {label: 'Café opener', bpm: 96.4},
  {label: 'Closer', bpm: 132.5},
  {label: 'Warmup track', bpm: 124},
];

test('the empty state appears without readings', async () => {
  await renderReadingsScreen([]);

  expect(screen.getByText(EMPTY_STATE)).toBeOnTheScreen();
});

test('a row is named by its label, tempos and date', async () => {
  await renderReadingsScreen(TRACKS);

  expect(getRow('Warmup track')).toHaveAccessibleName(
    'Warmup track 124.0 (62.0 / 248.0), 4 Jan 2020',
  );
});

test('"Today" becomes "Yesterday" after midnight', async () => {
  await renderReadingsScreen([
    {createdAt: new Date(2020, 0, 4, 21, 14).toISOString()},
  ]);
  jest.setSystemTime(new Date(2020, 0, 4, 23, 59));
  await advanceTime(30000);
  expect(screen.getByText('Today, 21:14')).toBeOnTheScreen();

  await advanceTime(60000);

  expect(screen.getByText('Yesterday, 21:14')).toBeOnTheScreen();
});

test('rows are newest first', async () => {
  await renderReadingsScreen(TRACKS);

  expect(getRowLabels()).toEqual(['Warmup track', 'Closer', 'Café opener']);
});

test('"By BPM" sorts slowest first', async () => {
  await renderReadingsScreen(TRACKS);

  await pressControl('radio', 'By BPM');

  expect(getRowLabels()).toEqual(['Café opener', 'Warmup track', 'Closer']);
});

describe('search', () => {
  beforeEach(() => renderReadingsScreen(TRACKS));

  test('filters rows by label', async () => {
    await enterText('Search labels', ' CAFE ');

    expect(getRowLabels()).toEqual(['Café opener']);
  });

  test('has its own message when nothing matches', async () => {
    await enterText('Search labels', 'polka');

    expect(screen.getByText(/No readings match “polka”/)).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_STATE)).toBeNull();
  });

  test('is reset by "Clear search"', async () => {
    await enterText('Search labels', 'polka');

    await pressButton('Clear search');

    expect(getRowLabels()).toHaveLength(TRACKS.length);
  });
});

describe('a database that does not open', () => {
  test('is reported until a retry succeeds', async () => {
    const {device, database} = await createSeededDevice([{label: 'Closer'}]);
    device.openDatabase.mockRejectedValue(new Error('disk I/O error'));
    await renderApp(device);
    await pressButton('Saved readings');
    expect(screen.getByText(/can't read its storage/)).toBeOnTheScreen();

    device.openDatabase.mockResolvedValue(database);
    await pressButton('Try again');

    expect(getRowLabels()).toEqual(['Closer']);
  });

  test('asks for an update if its schema is newer', async () => {
    const {device, database} = await createSeededDevice();
    await database.write([['PRAGMA user_version = 999', []]]);
    await renderApp(device);

    await pressButton('Saved readings');

    expect(screen.getByText(/newer version of Tactus/)).toBeOnTheScreen();
  });
});
