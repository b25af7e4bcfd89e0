import {renderClickTrack} from '../../dev/audio/signals';
import {
  allowMicrophone,
  getBpmNumber,
  getButton,
  getRadio,
  getText,
  waitForLock,
} from './support/actions';
import {encodeWav} from './support/encodeWav';
import {DESKTOP_VIEWPORT, expect, test} from './support/fixtures';
import {VITE_CONFIG_PATH} from './support/serveApp';

const RESULT_TIMEOUT = {timeout: 20000};

test('the dev server runs the app on loopback', async ({openApp}) => {
  test.slow();
  const {createServer} = await import('vite');
  const server = await createServer({
    configFile: VITE_CONFIG_PATH,
    logLevel: 'error',
    // A cold cache of its own, so that a running `npm run dev` is not disturbed.
    cacheDir: '../node_modules/.vite-test',
    optimizeDeps: {force: true},
    server: {watch: null},
  });
  await server.listen();
  try {
    expect(server.httpServer.address().address).toBe('127.0.0.1');
    const page = await openApp({url: server.resolvedUrls.local[0]});
    await allowMicrophone(page);
    await expect(getBpmNumber(page)).toHaveText('124.0', RESULT_TIMEOUT);
    await page.close();
  } finally {
    await server.close();
  }
});

test.describe('the panel', () => {
  let page;

  async function chooseAudioFile(name, buffer) {
    await getRadio(page, 'Audio file').check();
    await page
      .getByLabel('File to play')
      .setInputFiles({name, mimeType: 'audio/wav', buffer});
  }

  test.beforeEach(async ({openApp}) => {
    page = await openApp({viewport: DESKTOP_VIEWPORT});
    await allowMicrophone(page);
  });

  test('says that a machine with no microphone plays the groove', async () => {
    await expect(page.getByText('No microphone found')).toBeVisible();
    await expect(getRadio(page, 'Drum groove')).toBeChecked();
  });

  test('plays a click track at the entered tempo', async () => {
    await getRadio(page, 'Click track').check();
    await page.getByLabel('Tempo (BPM)').fill('97.5');

    await expect(getBpmNumber(page)).toHaveText(/97\.[4-6]/, RESULT_TIMEOUT);
  });

  test('plays an audio file', async () => {
    await chooseAudioFile(
      'clicks.wav',
      encodeWav(renderClickTrack({bpm: 140, seconds: 12})),
    );

    await expect(getBpmNumber(page)).toHaveText(
      /139\.9|140\.[01]/,
      RESULT_TIMEOUT,
    );
  });

  test('names a file that is not audio', async () => {
    await chooseAudioFile('notes.wav', Buffer.from('plain text'));

    await expect(
      page.getByText('notes.wav is not an audio file'),
    ).toBeVisible();
  });

  for (const [condition, expectedStatus] of [
    ['Interruption', 'Interrupted'],
    ['Stalled microphone', 'Interrupted'],
    ['App in the background', 'Paused'],
  ]) {
    test(`"${condition}" shows ${expectedStatus} until it ends`, async () => {
      await page.getByRole('checkbox', {name: condition}).check();
      await expect(getText(page, expectedStatus)).toBeVisible(RESULT_TIMEOUT);

      await page.getByRole('checkbox', {name: condition}).uncheck();
      await expect(getText(page, 'Listening…')).toBeVisible();
    });
  }

  test('makes a write fail', async () => {
    await page.getByLabel('Failing database writes').check();
    await waitForLock(page);
    await getButton(page, 'Save').click();
    await getButton(page.getByRole('dialog'), 'Save').click();

    await expect(page.getByText("Couldn't save reading")).toBeVisible();
  });
});
