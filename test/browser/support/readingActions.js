export const getRow = (page, label) =>
  page.getByRole('button', {name: new RegExp(`^${label} \\d`)});

export const getTextbox = (page, name) =>
  page.getByRole('textbox', {name, exact: true});

/** Drags one finger from near the top centre of `locator`. Needs `hasTouch`. */
export async function dragWithTouch(locator, {deltaX = 0, deltaY = 0}) {
  const stepCount = 10;
  // A trial action waits until the element has stopped moving.
  await locator.hover({trial: true});
  const box = await locator.boundingBox();
  const page = locator.page();
  const devTools = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', {type, touchPoints});

  for (let step = 0; step <= stepCount; step += 1) {
    const x = box.x + box.width / 2 + (deltaX * step) / stepCount;
    const y = box.y + 14 + (deltaY * step) / stepCount;
    await sendTouch(step === 0 ? 'touchStart' : 'touchMove', [{x, y}]);
  }
  await sendTouch('touchEnd', []);
}
