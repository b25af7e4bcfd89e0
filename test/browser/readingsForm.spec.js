import {getButton, waitForLock} from './support/actions';
import {expect, test} from './support/fixtures';
import {dragWithTouch, getRow, getTextbox} from './support/readingActions';
import {seedDatabase} from './support/seedDatabase';

const SMALL_VIEWPORT = {width: 320, height: 568};
// The area that a keyboard and a status bar leave on the same phone.
const VIEWPORT_ABOVE_KEYBOARD = {width: 320, height: 290};

async function openLiveScreen(openApp) {
  const page = await openApp({
    query: {source: 'click'},
    viewport: SMALL_VIEWPORT,
    hasTouch: true,
  });
  await seedDatabase(page, [{label: 'Opener'}]);
  return page;
}

async function openSaveSheet(page) {
  await waitForLock(page);
  await getButton(page, 'Save').click();
}

async function openReadingDetail(page) {
  await getButton(page, 'Saved readings').click();
  await getRow(page, 'Opener').click();
}

for (const [screenName, openForm, saveButtonName] of [
  ['the Save sheet', openSaveSheet, 'Save'],
  ['Reading detail', openReadingDetail, 'Save changes'],
]) {
  test(`${screenName} fits the focused field and its buttons above a keyboard`, async ({
    openApp,
  }) => {
    const page = await openLiveScreen(openApp);
    await openForm(page);

    await getTextbox(page, 'Label').click();
    await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
    await expect(getTextbox(page, 'Label')).toBeInViewport({ratio: 1});
    await page.keyboard.press('Enter');

    await expect(getTextbox(page, 'Note')).toBeFocused();
    await expect(getTextbox(page, 'Note')).toBeInViewport({ratio: 1});
    await expect(getButton(page, saveButtonName)).toBeInViewport({ratio: 1});
  });
}

test('dragging the handle down closes the Save sheet', async ({openApp}) => {
  const page = await openLiveScreen(openApp);
  await openSaveSheet(page);
  const sheet = page.getByRole('dialog', {name: 'Save reading'});

  await dragWithTouch(sheet, {deltaY: 160});

  await expect(sheet).toBeHidden();
});

test('an edited reading survives a restart', async ({openApp}) => {
  const label = `"Café" 100% 🔥 أغنية`;
  const page = await openLiveScreen(openApp);
  await openReadingDetail(page);
  await getTextbox(page, 'Label').fill(label);
  await getButton(page, 'Save changes').click();
  await getRow(page, label).waitFor();

  await page.reload();
  await getButton(page, 'Saved readings').click();

  await expect(getRow(page, label)).toBeVisible();
});
