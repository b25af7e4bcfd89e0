import {renderGroove} from '../../../dev/audio/signals';
import {
  allowMicrophone,
  getBpmNumber,
  getButton,
  getText,
  saveReading,
} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {dragWithTouch, getRow, getTextbox} from '../support/readingActions';

const LEFT_SWIPE = {deltaX: -180};
const EMPTY_MESSAGE = 'No saved readings yet. Tap Save while measuring.';

async function openListWithReading(openApp) {
  const page = await openApp({
    samples: renderGroove({bpm: 124, seconds: 30}),
    hasTouch: true,
  });
  await allowMicrophone(page);
  await expect(getBpmNumber(page)).toHaveText('124.0', {timeout: 30000});
  await saveReading(page, 'Warmup track');
  await getButton(page, 'Saved readings').click();
  return page;
}

test('9. Save a reading', async ({openApp}) => {
  const page = await openListWithReading(openApp);

  const row = getRow(page, 'Warmup track');
  await expect(row).toHaveAccessibleName(
    /^Warmup track 124\.0 \(62\.0 \/ 248\.0\)/,
  );
  for (const text of ['Warmup track', '124.0', '(62.0 / 248.0)']) {
    await expect(getText(row, text)).toBeVisible();
  }
});

test('10. Edit and delete', async ({openApp}) => {
  const page = await openListWithReading(openApp);
  const renamedRow = getRow(page, 'Opener');

  await getRow(page, 'Warmup track').click();
  await getTextbox(page, 'Label').fill('Opener');
  await getButton(page, 'Save changes').click();
  await dragWithTouch(renamedRow, LEFT_SWIPE);
  await expect(renamedRow).toBeHidden();
  await getButton(page, 'Undo').click();
  await expect(renamedRow).toBeVisible();

  await dragWithTouch(renamedRow, LEFT_SWIPE);
  await expect(getButton(page, 'Undo')).toBeVisible();
  await expect(getButton(page, 'Undo')).toBeHidden({timeout: 8000});
  await expect(getText(page, EMPTY_MESSAGE)).toBeVisible();

  await page.reload();
  await getButton(page, 'Saved readings').click();
  await expect(getText(page, EMPTY_MESSAGE)).toBeVisible();
});
