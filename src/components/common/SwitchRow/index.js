import {Pressable, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {Text} from '../Text';
import {THUMB_TRAVEL, styles} from './style';

const THUMB_TIMING = {duration: 160};

/** A labelled switch whose touch target is the whole row. */
export function SwitchRow({label, value, onChange}) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(value ? THUMB_TRAVEL : 0, THUMB_TIMING)},
    ],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}>
      <Text style={styles.label}>{label}</Text>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}
