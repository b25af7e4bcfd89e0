import Animated from 'react-native-reanimated';
import {Path} from 'react-native-svg';

// Paths that are rebuilt on every frame use integer coordinates at this scale:
// Hermes converts integers to strings at least twice as fast as fractions.
export const PATH_UNITS_PER_POINT = 10;

// Animate only `d`: the native view parses it, whereas most other props need
// processing in JavaScript, which Reanimated bypasses.
export const AnimatedPath = Animated.createAnimatedComponent(Path);
