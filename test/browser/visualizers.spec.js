import {VISUALIZERS} from '../../src/constants/visualizers';
import {
  allowMicrophone,
  getBpmNumber,
  getButton,
  getRadio,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {captureLuminance} from './support/luminance';

// WCAG 2.3.1 counts a change of 10% in relative luminance over 0.006 steradians,
// which is this many square points on a phone held at 30 cm.
const FLASH_LUMINANCE = 0.1;
const FLASH_AREA = 21000;
// The darkest text colour of the number, peach, needs this for 4.5:1 contrast.
const MAX_BACKGROUND_LUMINANCE = 0.12;

const SAMPLES_PER_BEAT = 5;

/** Locks on a click track, with the page's clock under the test's control. */
async function openLockedApp(openApp, bpm) {
  const page = await openApp({query: {source: 'click', bpm}});
  await page.clock.install();
  await page.reload();
  await allowMicrophone(page);
  await getButton(page, 'Settings').click();
  await getRadio(page, '80–200').click();
  await page.clock.runFor(7000);
  await getButton(page, 'Back').click();
  await expect(getBpmNumber(page)).toBeVisible();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  return page;
}

async function captureBeat(page, {label, bpm, clip}) {
  const periodMs = 60000 / bpm;
  await getRadio(page, label).dispatchEvent('click');
  await page.clock.runFor(3 * periodMs);
  const frames = [];
  for (let index = 0; index <= SAMPLES_PER_BEAT; index++) {
    frames.push(await captureLuminance(page, clip));
    await page.clock.runFor(periodMs / SAMPLES_PER_BEAT);
  }
  return frames;
}

const countBrightenedPixels = (previousFrame, frame) =>
  frame.filter(
    (luminance, index) => luminance - previousFrame[index] >= FLASH_LUMINANCE,
  ).length;

test('no visualizer flashes a large area at 200 BPM', async ({openApp}) => {
  const bpm = 200;
  const page = await openLockedApp(openApp, bpm);

  for (const {label} of VISUALIZERS) {
    const frames = await captureBeat(page, {label, bpm});

    const areas = frames.flatMap(first =>
      frames.map(second => countBrightenedPixels(first, second)),
    );
    expect(Math.max(...areas), label).toBeGreaterThan(0);
    expect.soft(Math.max(...areas), label).toBeLessThan(FLASH_AREA);
  }
});

test('every visualizer stays dark behind the number', async ({openApp}) => {
  const bpm = 120;
  const page = await openLockedApp(openApp, bpm);
  const clip = await getBpmNumber(page).boundingBox();
  await getBpmNumber(page).evaluate(({style}) => (style.visibility = 'hidden'));

  for (const {label} of VISUALIZERS) {
    const frames = await captureBeat(page, {label, bpm, clip});

    const maxLuminance = Math.max(...frames.map(frame => Math.max(...frame)));
    expect.soft(maxLuminance, label).toBeLessThan(MAX_BACKGROUND_LUMINANCE);
  }
});

test('turning on reduce motion leaves only a glow', async ({openApp}) => {
  const page = await openLockedApp(openApp, 120);
  await page.emulateMedia({reducedMotion: 'reduce'});

  for (const label of ['Pulse', 'Rings', 'Bursts', 'Disco']) {
    await getRadio(page, label).dispatchEvent('click');
    await page.clock.runFor(1000);
    const surface = page.getByTestId(/^visualizer-/);
    const previousMarkup = await surface.innerHTML();
    await page.clock.runFor(750);
    const markup = await surface.innerHTML();

    const opacityPattern = /opacity: [^;]+;/g;
    expect(markup, label).not.toBe(previousMarkup);
    expect(markup.replace(opacityPattern, ''), label).toBe(
      previousMarkup.replace(opacityPattern, ''),
    );
  }
});
