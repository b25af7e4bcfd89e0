import {expect} from '@playwright/test';
import {getTextbox} from './readingActions';

// Covers the 6 s warm-up with a margin for a loaded machine.
const LOCK_TIMEOUT_MS = 20000;

export const getButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true});

export const getText = (scope, text) =>
  scope.getByText(text, {exact: true}).filter({visible: true});

export const getBpmNumber = page =>
  page.getByTestId('bpm-number').filter({visible: true});

export const readBpm = async page =>
  Number(await getBpmNumber(page).textContent());

export const allowMicrophone = page =>
  getButton(page, 'Allow microphone').click();

export const waitForLock = page =>
  expect(getText(page, 'Locked')).toBeVisible({timeout: LOCK_TIMEOUT_MS});

/** Headless Chromium never hides a page, so the visibility state is overridden. */
export const setBackground = (page, isBackground) =>
  page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', {
        configurable: true,
        value,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isBackground ? 'hidden' : 'visible',
  );

export const getRadio = (scope, name) =>
  scope.getByRole('radio', {name, exact: true});

export async function saveReading(page, label) {
  await getButton(page, 'Save').click();
  await getTextbox(page, 'Label').fill(label);
  await getButton(page.getByRole('dialog'), 'Save').click();
  await expect(getText(page, 'Saved')).toBeVisible();
}
