import {
  allowMicrophone,
  getButton,
  getRadio,
  getText,
  waitForLock,
} from './support/actions';
import {expect, test} from './support/fixtures';

const getSwitch = (page, name) => page.getByRole('switch', {name});

test('every setting survives a restart', async ({openApp}) => {
  const page = await openApp({query: {source: 'silence'}});
  await allowMicrophone(page);
  await getButton(page, 'Settings').click();
  await getRadio(page, 'Disco').click();
  await getSwitch(page, 'Keep screen awake').click();
  await getSwitch(page, 'Haptic tick on beat').click();
  await getRadio(page, '80–200').click();
  await getButton(page, 'Back').click();
  // Silence is reported 3 s after the range change, long after the last write.
  await getText(page, 'No sound detected').waitFor();

  await page.reload();
  await getButton(page, 'Settings').click();

  await expect(getRadio(page, 'Disco')).toBeChecked();
  await expect(getRadio(page, '80–200')).toBeChecked();
  await expect(getSwitch(page, 'Keep screen awake')).not.toBeChecked();
  await expect(getSwitch(page, 'Haptic tick on beat')).toBeChecked();
});

test('a new BPM range restarts the warm-up', async ({openApp}) => {
  const page = await openApp({query: {source: 'click'}});
  await allowMicrophone(page);
  await waitForLock(page);

  await getButton(page, 'Settings').click();
  await getRadio(page, '80–200').click();
  await getButton(page, 'Back').click();

  await expect(getText(page, 'Listening…')).toBeVisible();
});
