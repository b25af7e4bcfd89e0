import {useCallback, useEffect} from 'react';
import {useFrameCallback, useSharedValue} from 'react-native-reanimated';
import {INITIAL_CLOCK, advanceClock} from '../services/beat/beatClock';
import {selectTiming} from '../services/beat/beatScheduler';
import {useAnalysisValue} from './useAnalysisValue';
import {useLowPower} from './useLowPower';
import {useReduceMotionSetting} from './useReduceMotionSetting';

// The time that the picture gets to reach its rest state before frames stop.
const SETTLE_MS = 900;

/** Runs the beat clock on the UI thread and returns it as a shared value. */
export function useBeatClock({isActive, intensity}) {
  const isLowPower = useLowPower();
  const isReducedMotion = useReduceMotionSetting();
  const timing = useAnalysisValue(selectTiming, isActive);
  const clock = useSharedValue(INITIAL_CLOCK);

  const handleFrame = useCallback(
    ({timestamp}) => {
      'worklet';
      const options = {intensity, isLowPower, isReducedMotion};
      clock.set(advanceClock(clock.get(), timestamp, timing.get(), options));
    },
    [clock, intensity, isLowPower, isReducedMotion, timing],
  );
  const frameCallback = useFrameCallback(handleFrame, false);

  useEffect(() => {
    frameCallback.setActive(true);
    if (isActive) {
      return undefined;
    }
    const timeout = setTimeout(() => frameCallback.setActive(false), SETTLE_MS);
    return () => clearTimeout(timeout);
  }, [frameCallback, isActive]);

  return clock;
}
