// Jest and the browser run worklets on the JavaScript thread, where they can
// reach anything. On a phone they get only a copy of their closure.
import * as Reanimated from 'react-native-reanimated';
import {SAMPLE_RATE} from '../../dev/audio/signals';
import {createDetector} from '../../src/analysis';
import {selectBarLevels} from '../../src/components/feature/visualizers/Wave/spectrumShape';
import {selectWaveformPoints} from '../../src/components/feature/visualizers/Wave/waveformShape';
import {VISUALIZERS} from '../../src/constants/visualizers';
import {selectTiming} from '../../src/services/beat/beatScheduler';
import {renderVisualizer} from './renderVisualizer';

jest.mock('react-native-reanimated', () => {
  const actual = jest.requireActual('react-native-reanimated');
  return {
    ...actual,
    __esModule: true,
    useAnimatedProps: jest.fn(actual.useAnimatedProps),
    useAnimatedReaction: jest.fn(actual.useAnimatedReaction),
    useAnimatedStyle: jest.fn(actual.useAnimatedStyle),
    useDerivedValue: jest.fn(actual.useDerivedValue),
    useFrameCallback: jest.fn(actual.useFrameCallback),
  };
});

// scheduleOnRN is a worklet only in the native build, and playTick is its argument.
const JAVASCRIPT_THREAD_FUNCTIONS = ['scheduleOnRN', 'playTick'];

function findClosureFaults(worklet) {
  if (!worklet.__workletHash) {
    return JAVASCRIPT_THREAD_FUNCTIONS.includes(worklet.name)
      ? []
      : [`${worklet.name} is not a worklet`];
  }
  return Object.values(worklet.__closure ?? []).flatMap(value => {
    if (value === undefined) {
      return [`${worklet.name} captures a variable before its definition`];
    }
    return typeof value === 'function' ? findClosureFaults(value) : [];
  });
}

test.each(VISUALIZERS)(
  '$label calls only worklets on the UI thread',
  async ({id}) => {
    jest.clearAllMocks();
    await renderVisualizer(id);

    const worklets = Object.values(Reanimated)
      .filter(jest.isMockFunction)
      .flatMap(hook => hook.mock.calls.flat())
      .filter(argument => typeof argument === 'function');

    expect(worklets.length).toBeGreaterThan(5);
    expect(worklets.flatMap(findClosureFaults)).toEqual([]);
  },
);

test.each([selectTiming, selectBarLevels, selectWaveformPoints])(
  '%p returns a new object, because copies are cached by identity',
  select => {
    const {state} = createDetector({
      sampleRate: SAMPLE_RATE,
      bpmRange: 'r70_180',
    });
    const previousValue = select(state, null);

    expect(select(state, previousValue)).not.toBe(previousValue);
  },
);
