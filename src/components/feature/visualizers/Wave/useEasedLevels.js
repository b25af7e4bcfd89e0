import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {easeToward} from '../../../../services/beat/easing';

/**
 * Returns a shared array of `count` levels that follows the shared array
 * `targets` on each frame of `clock`, and falls to zero while it is null.
 */
export function useEasedLevels(clock, targets, {count, riseMs, fallMs}) {
  const levels = useSharedValue(new Array(count).fill(0));

  useAnimatedReaction(
    () => clock.get(),
    ({deltaMs}) => {
      const targetLevels = targets.get();
      const riseFactor = easeToward(0, 1, deltaMs, riseMs);
      const fallFactor = easeToward(0, 1, deltaMs, fallMs);
      levels.set(
        levels.get().map((level, index) => {
          const difference = (targetLevels ? targetLevels[index] : 0) - level;
          return (
            level + difference * (difference > 0 ? riseFactor : fallFactor)
          );
        }),
      );
    },
  );

  return levels;
}
