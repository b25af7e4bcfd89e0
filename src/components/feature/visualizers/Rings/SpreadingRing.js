import {useAnimatedStyle} from 'react-native-reanimated';
import {findSlotBeat} from '../../../../services/beat/beatClock';
import {getEmittedOpacity} from '../opacity';

const BEATS_TO_CORNER = 3.6;

/**
 * Draws `Shape` for every `slotCount`-th beat, growing from the readout's
 * circle and fading over `lifetimeBeats`.
 */
export function SpreadingRing({
  Shape,
  clock,
  layout,
  slotIndex,
  slotCount,
  lifetimeBeats,
  ...shapeProps
}) {
  const cornerScale =
    Math.hypot(layout.centerX, layout.centerY) / layout.radius;

  const animatedStyle = useAnimatedStyle(() => {
    const {motion, progress} = clock.get();
    const beat = findSlotBeat(clock.get(), slotIndex, slotCount);
    const ageBeats = beat ? progress - beat.startProgress : Infinity;
    if (ageBeats >= lifetimeBeats || motion === 0) {
      return {opacity: 0};
    }
    const fade = 1 - (ageBeats / lifetimeBeats) ** 1.5;
    return {
      opacity: getEmittedOpacity(clock.get(), beat) * fade,
      transform: [{scale: cornerScale ** (ageBeats / BEATS_TO_CORNER)}],
    };
  });

  return <Shape {...shapeProps} layout={layout} style={animatedStyle} />;
}
