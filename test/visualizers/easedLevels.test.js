import {renderHook} from '@testing-library/react-native';
import {makeMutable} from 'react-native-reanimated';
import {useEasedLevels} from '../../src/components/feature/visualizers/Wave/useEasedLevels';

jest.useFakeTimers();

/** Returns a function that draws one frame and returns the level after it. */
function renderLevel() {
  const clock = makeMutable({deltaMs: 0});
  const targets = makeMutable(null);
  const {result} = renderHook(() =>
    useEasedLevels(clock, targets, {count: 1, riseMs: 20, fallMs: 200}),
  );
  jest.runOnlyPendingTimers();
  return (targetLevels, deltaMs) => {
    targets.set(targetLevels);
    clock.set({deltaMs});
    return result.current.get()[0];
  };
}

test('a level rises with the time constant riseMs', () => {
  const drawFrame = renderLevel();

  expect(drawFrame([1], 20)).toBeCloseTo(1 - 1 / Math.E);
});

test.each([[[0]], [null]])(
  'a level falls toward targets %p with the time constant fallMs',
  targetLevels => {
    const drawFrame = renderLevel();
    drawFrame([1], 1000);

    expect(drawFrame(targetLevels, 200)).toBeCloseTo(1 / Math.E);
  },
);
