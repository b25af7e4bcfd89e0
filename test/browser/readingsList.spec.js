import {getButton, getRadio} from './support/actions';
import {expect, test} from './support/fixtures';
import {dragWithTouch, getRow} from './support/readingActions';
import {seedDatabase} from './support/seedDatabase';

// More than one page. The labels run from "Track 119" down to "Track 0".
const READING_COUNT = 120;

async function openReadingList(openApp) {
  const page = await openApp({query: {source: 'silence'}, hasTouch: true});
  await seedDatabase(page, Array(READING_COUNT).fill({}));
  await getButton(page, 'Saved readings').click();
  return {
    page,
    list: page.getByTestId('reading-list'),
    firstRow: getRow(page, 'Track 119'),
  };
}

async function scrollToLastRow(page, list) {
  await expect(async () => {
    await list.evaluate(element => {
      element.scrollTop = element.scrollHeight;
    });
    await expect(getRow(page, 'Track 0')).toBeInViewport({timeout: 100});
  }).toPass({intervals: [50]});
}

test('a swipe to the left deletes the row', async ({openApp}) => {
  const {page, firstRow} = await openReadingList(openApp);

  await dragWithTouch(firstRow, {deltaX: -160});

  await expect(getButton(page, 'Undo')).toBeVisible();
  await expect(firstRow).toBeHidden();
});

test('a row returns after a short swipe and can be opened', async ({
  openApp,
}) => {
  const {page, firstRow} = await openReadingList(openApp);

  await dragWithTouch(firstRow, {deltaX: -40});
  await firstRow.tap();

  await expect(getButton(page, 'Save changes')).toBeVisible();
});

test('a mostly vertical drag scrolls and deletes nothing', async ({
  openApp,
}) => {
  const {page, firstRow} = await openReadingList(openApp);
  const draggedRow = getRow(page, 'Track 113');

  await dragWithTouch(draggedRow, {deltaX: -130, deltaY: -300});

  await expect(firstRow).not.toBeInViewport();
  await expect(getButton(page, 'Undo')).toBeHidden();
});

test('scrolling reaches the oldest reading and keeps few rows mounted', async ({
  openApp,
}) => {
  const {page, list} = await openReadingList(openApp);

  await scrollToLastRow(page, list);

  expect(await list.getByRole('button').count()).toBeLessThan(50);
});

test('a new sort order starts at the top of the list', async ({openApp}) => {
  const {page, list, firstRow} = await openReadingList(openApp);
  await scrollToLastRow(page, list);

  await getRadio(page, 'By BPM').click();

  await expect(firstRow).toBeInViewport();
});
