import {
  concatenateSignals,
  renderClickTrack,
  renderGroove,
  renderNoise,
} from '../../../dev/audio/signals';
import {
  allowMicrophone,
  getBpmNumber,
  getText,
  readBpm,
  waitForLock,
} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {observeMicrophone, observeScreen} from '../support/observers';

const CHANGE_SECONDS = 8;
const CHANGE_TIMEOUT = {timeout: 20000};

/** Locks on `firstSignal`, which `secondSignal` follows after CHANGE_SECONDS. */
async function lockBeforeChange(openApp, firstSignal, secondSignal) {
  const page = await openApp({
    samples: concatenateSignals(firstSignal, secondSignal),
  });
  const microphone = await observeMicrophone(page);
  const screen = await observeScreen(page);
  await allowMicrophone(page);
  await waitForLock(page);

  async function getDelayMs(isExpectedView) {
    const changeTimeMs =
      (await microphone.getStartTimeMs()) + 1000 * CHANGE_SECONDS;
    return (await screen.getViews()).find(isExpectedView).timeMs - changeTimeMs;
  }
  return {page, getDelayMs};
}

test('3. First result time', async ({openApp}) => {
  const page = await openApp({
    samples: renderClickTrack({bpm: 120, seconds: 12}),
  });
  const microphone = await observeMicrophone(page);
  const screen = await observeScreen(page);

  await allowMicrophone(page);
  await waitForLock(page);

  const firstResult = (await screen.getViews()).find(({bpm}) => bpm > 0);
  expect(Math.abs(firstResult.bpm - 120)).toBeLessThanOrEqual(1);
  expect(
    firstResult.timeMs - (await microphone.getStartTimeMs()),
  ).toBeLessThanOrEqual(7000);
});

test('4. Refinement interval', async ({openApp}) => {
  const isNewTempo = bpm => bpm >= 127 && bpm <= 129;
  const {page, getDelayMs} = await lockBeforeChange(
    openApp,
    renderClickTrack({bpm: 120, seconds: CHANGE_SECONDS}),
    renderClickTrack({bpm: 128, seconds: 20}),
  );
  expect(Math.abs((await readBpm(page)) - 120)).toBeLessThanOrEqual(1);

  await expect
    .poll(async () => isNewTempo(await readBpm(page)), CHANGE_TIMEOUT)
    .toBe(true);

  expect(await getDelayMs(({bpm}) => isNewTempo(bpm))).toBeLessThanOrEqual(
    8000,
  );
});

test('5. Uncertain state', async ({openApp}) => {
  const {page} = await lockBeforeChange(
    openApp,
    renderGroove({bpm: 124, seconds: CHANGE_SECONDS}),
    renderNoise({seconds: 20}),
  );

  await expect(getText(page, 'Beat unclear')).toBeVisible(CHANGE_TIMEOUT);

  expect(await readBpm(page)).toBeCloseTo(124, 0);
  await expect(page.getByTestId('tempo')).toHaveCSS('opacity', '0.55');
});

test('6. Silence', async ({openApp}) => {
  const {page, getDelayMs} = await lockBeforeChange(
    openApp,
    renderGroove({bpm: 124, seconds: CHANGE_SECONDS}),
    renderNoise({seconds: 20, levelDbfs: -72}),
  );

  await expect(getText(page, 'No sound detected')).toBeVisible(CHANGE_TIMEOUT);

  expect(
    await getDelayMs(({text}) => text.includes('No sound detected')),
  ).toBeLessThanOrEqual(4000);
  await expect(getBpmNumber(page)).toBeHidden();
});
