import {useAnimatedStyle} from 'react-native-reanimated';
import {COLORS} from '../../../../constants/theme';
import {Outline} from '../Outline';
import {getRestingOpacity} from '../opacity';

/** Replaces the spreading rings at rest and with reduce motion. */
export function RestingRing({clock, layout, radiusRatio}) {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: getRestingOpacity(clock.get()) / radiusRatio ** 2,
  }));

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
