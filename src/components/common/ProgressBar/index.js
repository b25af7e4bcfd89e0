import {View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {GradientFill} from '../GradientFill';
import {styles} from './style';

export function ProgressBar({
  label,
  fraction,
  valueText,
  colors,
  durationMs = 250,
  style,
}) {
  const animatedFraction = useDerivedValue(() =>
    withTiming(fraction, {duration: durationMs, easing: Easing.linear}),
  );
  // A translation needs no layout pass, unlike an animated width.
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{translateX: `${100 * (animatedFraction.get() - 1)}%`}],
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * fraction)}
      aria-valuetext={valueText}
      style={[styles.track, style]}>
      <Animated.View style={[styles.fill, fillStyle]}>
        <GradientFill colors={colors} direction="horizontal" />
      </Animated.View>
    </View>
  );
}
