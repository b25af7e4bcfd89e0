import initSqlJs from 'sql.js';
import {renderGroove} from '../../../dev/audio/signals';
import {VISUALIZERS} from '../../../src/constants/visualizers';
import {
  allowMicrophone,
  getButton,
  getRadio,
  saveReading,
  waitForLock,
} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {getRow} from '../support/readingActions';

// One second of 16-bit audio would take 88 kB.
const MAX_DATABASE_BYTES = 32768;

/** Runs in the page and reads every kind of storage that it can write. */
async function readBrowserStorage() {
  const getResult = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
  const files = [];
  for (const {name} of await indexedDB.databases()) {
    const database = await getResult(indexedDB.open(name));
    for (const storeName of database.objectStoreNames) {
      const store = database.transaction(storeName).objectStore(storeName);
      files.push(...(await getResult(store.getAll())));
    }
  }
  const directory = await navigator.storage.getDirectory();
  const otherEntries = [
    ...Object.keys(localStorage),
    ...Object.keys(sessionStorage),
    ...(await caches.keys()),
    ...(await Array.fromAsync(directory.keys())),
  ];
  return {files, otherEntries};
}

test('11. Privacy', async ({openApp}) => {
  const page = await openApp({samples: renderGroove({bpm: 124, seconds: 15})});
  await getButton(page, 'Allow microphone').waitFor();
  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));
  page.on('websocket', socket => requestedUrls.push(socket.url()));
  await page.context().setOffline(true);

  await allowMicrophone(page);
  await waitForLock(page);
  for (const {label} of VISUALIZERS) {
    await getRadio(page, label).click();
  }
  await saveReading(page, 'Offline');
  await getButton(page, 'Settings').click();
  await getRadio(page, '60–180').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Saved readings').click();
  await expect(getRow(page, 'Offline')).toBeVisible();

  expect(requestedUrls).toEqual([]);
  expect(await page.context().cookies()).toEqual([]);
  const {files, otherEntries} = await page.evaluate(readBrowserStorage);
  expect(otherEntries).toEqual([]);
  expect(files).toHaveLength(1);
  expect(files[0].length).toBeLessThanOrEqual(MAX_DATABASE_BYTES);
  const {Database} = await initSqlJs();
  const [tables] = new Database(files[0]).exec(
    "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name",
  );
  expect(tables.values.flat()).toEqual(['readings', 'settings']);
});
