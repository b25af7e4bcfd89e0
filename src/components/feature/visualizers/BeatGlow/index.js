import {useAnimatedStyle} from 'react-native-reanimated';
import {Glow} from '../Glow';
import {getGlowStops} from '../gradients';

/** An ambient light that gains up to `flashOpacity` on each beat. */
export function BeatGlow({
  clock,
  color,
  baseOpacity,
  flashOpacity,
  ...geometry
}) {
  const animatedStyle = useAnimatedStyle(() => {
    const {intensity, flash} = clock.get();
    return {opacity: intensity * (baseOpacity + flashOpacity * flash)};
  });

  return (
    <Glow {...geometry} stops={getGlowStops(color)} style={animatedStyle} />
  );
}
