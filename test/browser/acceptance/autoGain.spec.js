import {concatenateSignals, renderNoise} from '../../../dev/audio/signals';
import {allowMicrophone, getText} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {observeMicrophone, observeScreen} from '../support/observers';

const QUIET_SECONDS = 8;
const SETTLING_SECONDS = 5;

/** Returns where the meter ends, relative to its target zone, at page time `timeMs`. */
const readMeterZone = (page, timeMs) =>
  page.evaluate(async dueTimeMs => {
    await new Promise(resolve =>
      setTimeout(resolve, dueTimeMs - performance.now()),
    );
    const [level, lowMark, highMark] = [
      ...document.querySelectorAll(
        '[data-testid=level-fill], [data-testid=level-zone-mark]',
      ),
    ].map(element => element.getBoundingClientRect().right);
    if (level < lowMark) {
      return 'below';
    }
    return level > highMark ? 'above' : 'inside';
  }, timeMs);

test('7. Auto gain', async ({openApp}) => {
  const page = await openApp({
    samples: concatenateSignals(
      renderNoise({seconds: QUIET_SECONDS, levelDbfs: -34}),
      renderNoise({seconds: 12, levelDbfs: -17}),
    ),
  });
  const microphone = await observeMicrophone(page);
  const screen = await observeScreen(page);
  await allowMicrophone(page);
  await expect(getText(page, 'Listening…')).toBeVisible();
  await expect.poll(microphone.isOn).toBe(true);
  const startTimeMs = await microphone.getStartTimeMs();

  const zones = await Promise.all(
    [
      SETTLING_SECONDS,
      QUIET_SECONDS + 1.5,
      QUIET_SECONDS + SETTLING_SECONDS,
    ].map(seconds => readMeterZone(page, startTimeMs + 1000 * seconds)),
  );

  expect(zones).toEqual(['inside', 'above', 'inside']);
  expect(
    (await screen.getViews()).filter(({text}) => text.includes('Too loud')),
  ).toEqual([]);
});
