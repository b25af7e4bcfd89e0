import axe from 'axe-core';
import {renderSilence} from '../../dev/audio/signals';
import {MIN_TOUCH_SIZE} from '../../src/constants/theme';
import {allowMicrophone, getButton, getText} from './support/actions';
import {findLayoutFaults} from './support/findLayoutFaults';
import {expect, test} from './support/fixtures';
import {getTextbox, getRow} from './support/readingActions';

const TRANSITION_MS = 600;
const LONG_LABEL = 'Rehearsal, second chorus with the whole horn section';

const DISPLAYS = [
  {width: 320, height: 568, fontScale: 1},
  {width: 320, height: 568, fontScale: 2},
  {width: 390, height: 844, fontScale: 1},
  {width: 390, height: 844, fontScale: 2},
  {width: 820, height: 1180, fontScale: 1},
];

/** Checks the screen that shows `text`, and saves its screenshot with the test's output. */
async function checkScreen(page, text) {
  await expect(getText(page, text).first()).toBeVisible({timeout: 30000});
  await page.waitForTimeout(TRANSITION_MS);
  await page.screenshot({
    path: test.info().outputPath(`${String(text).replace(/\W/g, '')}.png`),
  });
  expect
    .soft(
      await page.evaluate(findLayoutFaults, MIN_TOUCH_SIZE),
      `layout of ${text}`,
    )
    .toEqual([]);
  const violations = await page.evaluate(async () =>
    (await window.axe.run()).violations.flatMap(({id, nodes}) =>
      nodes.map(({html}) => `${id}: ${html}`),
    ),
  );
  expect.soft(violations, `axe on ${text}`).toEqual([]);
}

for (const {fontScale, ...viewport} of DISPLAYS) {
  test.describe(`${viewport.width} × ${viewport.height}, text at ${100 * fontScale}%`, () => {
    async function openWithAxe(openApp, source, options) {
      const page = await openApp({
        viewport,
        query: {source, fontScale},
        ...options,
      });
      await page.evaluate(axe.source);
      return page;
    }

    test('every screen fits and passes axe', async ({openApp}) => {
      test.slow();
      const page = await openWithAxe(openApp, 'groove');
      await checkScreen(page, 'Allow microphone');
      await allowMicrophone(page);
      await checkScreen(page, 'Listening…');

      await getButton(page, 'Saved readings').click();
      await checkScreen(page, /No saved readings/);
      await getButton(page, 'Back').click();
      await getButton(page, 'Settings').click();
      await checkScreen(page, 'BPM range');
      await getButton(page, 'Back').click();

      await checkScreen(page, 'Steady');
      await getButton(page, 'Pause').click();
      await checkScreen(page, 'Paused');
      await getButton(page, 'Save').click();
      await getTextbox(page, 'Label').fill(LONG_LABEL);
      await checkScreen(page, 'Save reading');
      await getButton(page.getByRole('dialog'), 'Save').click();
      await expect(page.getByRole('dialog')).toBeHidden();
      // The toast covers other text by design.
      await expect(getText(page, 'Saved')).toBeInViewport();
      await expect(getText(page, 'Saved')).not.toBeInViewport();

      await getButton(page, 'Saved readings').click();
      await checkScreen(page, 'By date');
      await getRow(page, LONG_LABEL).click();
      await checkScreen(page, 'Save changes');
      await getButton(page, 'Delete').click();
      await checkScreen(page, 'Cancel');
    });

    test('the silent state fits and passes axe', async ({openApp}) => {
      const page = await openWithAxe(openApp, 'silence');
      await allowMicrophone(page);
      await checkScreen(page, 'No sound detected');
    });

    test('the blocked state fits and passes axe', async ({openApp}) => {
      const page = await openWithAxe(openApp, 'microphone', {
        samples: renderSilence({seconds: 1}),
        isGranted: false,
      });
      await allowMicrophone(page);
      await checkScreen(page, 'Microphone access is off');
    });
  });
}
