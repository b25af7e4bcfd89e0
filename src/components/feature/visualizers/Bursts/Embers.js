import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {getRestingOpacity} from '../opacity';
import {getRandomBetween} from '../random';
import {createRange} from '../range';
import {styles} from './style';

const EMBER_COUNT = 44;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

function getEmberStyle(index, {centerX, centerY, radius}) {
  const angle = index * GOLDEN_ANGLE;
  const distance = radius * getRandomBetween(1, 1.75, index, 15);
  const size = (radius * getRandomBetween(1, 2.6, index, 16)) / 100;
  return {
    left: centerX + 0.85 * distance * Math.cos(angle),
    top: centerY + distance * Math.sin(angle),
    width: size,
    height: size,
    opacity: getRandomBetween(0.4, 1, index, 17),
  };
}

/** Motionless sparks that replace the bursts at rest and with reduce motion. */
export function Embers({clock, layout}) {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: getRestingOpacity(clock.get()),
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      {createRange(EMBER_COUNT).map(index => (
        <View
          key={index}
          style={[styles.ember, getEmberStyle(index, layout)]}
        />
      ))}
    </Animated.View>
  );
}
