import {test as baseTest, chromium, expect} from '@playwright/test';
import {writeFile} from 'node:fs/promises';
import which from 'which';
import {encodeWav} from './encodeWav';

export {expect};

export const PHONE_VIEWPORT = {width: 390, height: 844};
export const DESKTOP_VIEWPORT = {width: 1200, height: 900};

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  if (!path) {
    throw new Error(
      `None of ${CHROMIUM_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return path;
}

async function getMicrophoneArgs(samples, wavPath) {
  await writeFile(wavPath, encodeWav(samples));
  return [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${wavPath}`,
  ];
}

/** Runs in the page, so that no test opens the machine's real microphone. */
function hideMicrophones() {
  navigator.mediaDevices.enumerateDevices = async () => [];
}

export const test = baseTest.extend({
  /**
   * Opens a fresh install in its own Chromium. `samples` loop as the microphone
   * and restart with each capture; without them there is no microphone. Any
   * console warning or error fails the test.
   */
  openApp: async ({}, provide, testInfo) => {
    const browsers = [];
    const consoleProblems = [];

    async function openApp({
      samples,
      isGranted = true,
      viewport = PHONE_VIEWPORT,
      query = {},
      url = process.env.APP_URL,
      ...contextOptions
    } = {}) {
      const wavPath = testInfo.outputPath(`microphone-${browsers.length}.wav`);
      const browser = await chromium.launch({
        executablePath: findChromium(),
        args: samples ? await getMicrophoneArgs(samples, wavPath) : [],
      });
      browsers.push(browser);
      const page = await browser.newPage({
        viewport,
        permissions: isGranted ? ['microphone'] : [],
        ...contextOptions,
      });
      if (!samples) {
        await page.addInitScript(hideMicrophones);
      }
      page.on('pageerror', error => consoleProblems.push(error.stack));
      page.on('console', message => {
        if (['warning', 'error'].includes(message.type())) {
          consoleProblems.push(message.text());
        }
      });
      await page.goto(`${url}?${new URLSearchParams(query)}`);
      return page;
    }

    await provide(openApp);
    await Promise.all(browsers.map(browser => browser.close()));
    expect(consoleProblems).toEqual([]);
  },
});
