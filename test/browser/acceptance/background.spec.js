import {renderGroove} from '../../../dev/audio/signals';
import {
  allowMicrophone,
  getText,
  setBackground,
  waitForLock,
} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {observeMicrophone} from '../support/observers';

test('12. Background', async ({openApp}) => {
  const page = await openApp({samples: renderGroove({bpm: 124, seconds: 15})});
  const microphone = await observeMicrophone(page);
  await allowMicrophone(page);
  await waitForLock(page);
  expect(await microphone.isOn()).toBe(true);

  await setBackground(page, true);
  expect(await microphone.isOn()).toBe(false);

  await setBackground(page, false);
  await expect(getText(page, 'Listening…')).toBeVisible();
  await expect.poll(microphone.isOn).toBe(true);
});
