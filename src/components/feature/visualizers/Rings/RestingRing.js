import {useAnimatedStyle} from 'react-native-reanimated';
import {COLORS} from '../../../../constants/theme';
import {Outline} from '../Outline';

/** Replaces the spreading rings at rest and with reduce motion. */
export function RestingRing({clock, layout, radiusRatio}) {
  const animatedStyle = useAnimatedStyle(() => {
    const {intensity, motion, flash} = clock.get();
    const brightness = intensity * (0.7 + 0.3 * flash);
    return {opacity: ((1 - motion) * brightness) / radiusRatio ** 2};
  });

  return (
    <Outline
      layout={layout}
      radiusRatio={radiusRatio}
      color={COLORS.orange}
      strokeWidth={4 / radiusRatio}
      style={animatedStyle}
    />
  );
}
