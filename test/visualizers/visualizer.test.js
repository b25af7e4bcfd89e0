import {act, screen} from '@testing-library/react-native';
import {inspect} from 'node:util';
import {AppState, Platform} from 'react-native';
import {renderClickTrack, renderSilence} from '../../dev/audio/signals';
import {VISUALIZERS} from '../../src/constants/visualizers';
import {togglePause} from '../../src/stores/slices/live';
import {emitAppState} from '../support/emitAppState';
import {advanceTime} from '../support/renderApp';
import {renderVisualizer} from './renderVisualizer';

const renderClicks = seconds => renderClickTrack({bpm: 120, seconds});
const getSurface = () =>
  screen.getByTestId(/^visualizer-/, {includeHiddenElements: true});
const readAnimatedStyles = () =>
  getSurface()
    .findAll(node => node.type === 'View' && node.props.jestAnimatedStyle)
    .map(node => node.props.jestAnimatedStyle.value);

test.each(VISUALIZERS)(
  '$label animates without a React render',
  async ({id}) => {
    const {play, onRender} = await renderVisualizer(id);
    await play(renderClicks(6.5));
    const previousStyles = readAnimatedStyles();
    onRender.mockClear();

    await play(renderClicks(1.2));

    expect(readAnimatedStyles()).not.toEqual(previousStyles);
    expect(onRender).not.toHaveBeenCalled();
  },
);

test.each(VISUALIZERS)('$label has only finite style values', async ({id}) => {
  const {play} = await renderVisualizer(id);

  await play(renderClicks(0.8));

  expect(inspect(readAnimatedStyles(), {depth: null})).not.toMatch(
    /NaN|Infinity|undefined/,
  );
});

describe('frames', () => {
  let visualizer;

  /** Plays `samples` once for the picture to settle, and again while counting. */
  async function countFrameRequests(samples) {
    await visualizer.play(samples);
    const requestFrame = jest.spyOn(global, 'requestAnimationFrame');
    await visualizer.play(samples);
    const requestCount = requestFrame.mock.calls.length;
    requestFrame.mockRestore();
    return requestCount;
  }

  beforeEach(async () => {
    visualizer = await renderVisualizer('normal');
    await visualizer.play(renderClicks(1));
  });

  test('stop while paused', async () => {
    await visualizer.dispatch(togglePause());

    expect(await countFrameRequests(renderClicks(1))).toBe(0);
  });

  test('stop while silent', async () => {
    await visualizer.play(renderSilence({seconds: 4}));

    expect(await countFrameRequests(renderSilence({seconds: 1}))).toBe(0);
  });

  test('stop while covered', async () => {
    visualizer.setVisible(false);

    expect(await countFrameRequests(renderClicks(1))).toBe(0);
  });

  test('are drawn at 30 fps in low-power mode', async () => {
    const [setLowPower] = visualizer.device.lowPower.subscribe.mock.lastCall;
    act(() => setLowPower(true));
    const drawnFrames = new Set();

    for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 10) {
      await advanceTime(10);
      drawnFrames.add(JSON.stringify(readAnimatedStyles()));
    }

    expect(Math.abs(drawnFrames.size - 30)).toBeLessThan(5);
  });

  test('resume when uncovered', async () => {
    visualizer.setVisible(false);
    await visualizer.play(renderClicks(2));
    visualizer.setVisible(true);

    expect(await countFrameRequests(renderClicks(1))).toBeGreaterThan(50);
  });
});

describe('the surface', () => {
  const emitFocus = () =>
    act(Object.fromEntries(AppState.addEventListener.mock.calls).focus);

  async function isRecreatedBy(emitEvent) {
    AppState.addEventListener.mockClear();
    await renderVisualizer('pulse');
    const previousSurface = getSurface();
    await emitEvent();
    return getSurface() !== previousSurface;
  }

  test('is recreated when the app becomes active', async () => {
    expect(await isRecreatedBy(() => emitAppState('active'))).toBe(true);
  });

  test('is kept when the app becomes inactive', async () => {
    expect(await isRecreatedBy(() => emitAppState('inactive'))).toBe(false);
  });

  test('is recreated when an Android system panel closes', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');

    const isRecreated = await isRecreatedBy(emitFocus);

    platform.restore();
    expect(isRecreated).toBe(true);
  });
});
