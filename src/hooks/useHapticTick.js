import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useDevice} from '../context/DeviceContext';

/** Plays a haptic tick on each beat of `clock` while `isEnabled` is true. */
export function useHapticTick(clock, isEnabled) {
  const {haptics} = useDevice();
  const playTick = () => haptics.tick();

  useAnimatedReaction(
    () => clock.get().beatCount,
    (beatCount, previousCount) => {
      if (isEnabled && previousCount !== null && beatCount > previousCount) {
        scheduleOnRN(playTick);
      }
    },
  );
}
