import {renderGroove} from '../../../dev/audio/signals';
import {VISUALIZERS} from '../../../src/constants/visualizers';
import {
  allowMicrophone,
  getButton,
  getRadio,
  waitForLock,
} from '../support/actions';
import {expect, test} from '../support/fixtures';

const BPM = 120;
const BEAT_MS = 60000 / BPM;
const OBSERVED_BEATS = 5;

/** Returns how much the parts of `surface` brighten in each frame. */
const recordBrightening = surface =>
  surface.evaluate(async (root, durationMs) => {
    const readOpacities = () =>
      [...root.querySelectorAll('*')].map(({style}) => Number(style.opacity));
    const frames = [];
    const endTimeMs = performance.now() + durationMs;
    while (performance.now() < endTimeMs) {
      const previous = readOpacities();
      const timeMs = await new Promise(requestAnimationFrame);
      const rise = readOpacities().reduce(
        (sum, opacity, index) => sum + Math.max(0, opacity - previous[index]),
        0,
      );
      frames.push({timeMs, rise});
    }
    return frames;
  }, OBSERVED_BEATS * BEAT_MS);

/** Vector strength: 1 if all brightening has one phase of the beat, 0 if it is uniform. */
function getBeatSynchrony(frames) {
  const getWeightedSum = getWeight =>
    frames.reduce(
      (sum, {timeMs, rise}) =>
        sum + rise * getWeight((2 * Math.PI * timeMs) / BEAT_MS),
      0,
    );
  return (
    Math.hypot(getWeightedSum(Math.cos), getWeightedSum(Math.sin)) /
    getWeightedSum(() => 1)
  );
}

test('8. Visualizers', async ({openApp}) => {
  const page = await openApp({samples: renderGroove({bpm: BPM, seconds: 16})});
  await allowMicrophone(page);
  await waitForLock(page);

  for (const {id, label} of VISUALIZERS) {
    await test.step(`${label} animates on the beat`, async () => {
      await getRadio(page, label).click();
      const surface = page.getByTestId(`visualizer-${id}`);
      await expect(surface).toBeVisible();
      expect(
        getBeatSynchrony(await recordBrightening(surface)),
      ).toBeGreaterThan(0.5);
    });
  }

  await test.step('a selection does not survive a restart', async () => {
    await page.reload();
    await expect(getRadio(page, 'Wave')).toBeChecked();
  });

  await test.step('the default survives a restart', async () => {
    await getButton(page, 'Settings').click();
    await getRadio(page, 'Rings').click();
    await getButton(page, 'Back').click();
    await expect(getRadio(page, 'Rings')).toBeChecked();
    await page.reload();
    await expect(page.getByTestId('visualizer-ripple')).toBeVisible();
  });
});
