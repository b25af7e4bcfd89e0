import {renderClickTrack} from '../../../dev/audio/signals';
import {allowMicrophone, getButton, getText} from '../support/actions';
import {expect, test} from '../support/fixtures';

const samples = renderClickTrack({bpm: 120, seconds: 4});

test('1. First-launch permission', async ({openApp}) => {
  const page = await openApp({samples});

  await allowMicrophone(page);

  await expect(getText(page, 'Listening…')).toBeVisible();
  // The countdown runs on received samples, so it proves that capture started.
  await expect(page.getByText(/First result in [1-4] s/)).toBeVisible();
});

test('2. Permission denied', async ({openApp}) => {
  const page = await openApp({samples, isGranted: false});

  await allowMicrophone(page);

  await expect(getText(page, 'Microphone access is off')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});
