import {insertReadings, openTestStorage} from '../../services/storage/support';
import {getButton} from './actions';

// Runs in the page. The names are idb-keyval's defaults and the dev page's key.
function storeDatabaseFile(base64) {
  const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
  return new Promise(resolve => {
    indexedDB.open('keyval-store').onsuccess = ({target}) => {
      const transaction = target.result.transaction('keyval', 'readwrite');
      transaction.objectStore('keyval').put(bytes, 'tactus.db');
      transaction.oncomplete = () => resolve();
    };
  });
}

/**
 * Restarts a fresh install on Live, with one saved reading per entry of
 * `overridesList`, oldest first.
 */
export async function seedDatabase(page, overridesList) {
  const {storage, exportBytes} = await openTestStorage();
  await storage.updateSettings({permissionPrimerSeen: true});
  await insertReadings(storage, overridesList);

  // The primer appears after the app's own first write.
  await getButton(page, 'Allow microphone').waitFor();
  await page.evaluate(
    storeDatabaseFile,
    Buffer.from(exportBytes()).toString('base64'),
  );
  await page.reload();
}
