import {useState} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {MAX_CONTENT_WIDTH} from '../../../../constants/theme';
import {Icon} from '../../../common/Icon';
import {styles} from './style';

const ACTIVATION_OFFSET = 12;
const DELETE_OFFSET = 96;
// The release velocity extends the drag by this duration, so a flick deletes too.
const PROJECTION_SECONDS = 0.05;
const SLIDE_TIMING = {duration: 180};

/**
 * Calls `onDelete` after a swipe to the left. `children` is a function of
 * `isSwiping`. Rows mount on every keystroke of a search, so this creates one
 * gesture and one animated style; the library's Swipeable creates two and three.
 */
export function SwipeToDelete({onDelete, children}) {
  const [isSwiping, setIsSwiping] = useState(false);
  const offsetX = useSharedValue(0);

  const swipeGesture = usePanGesture({
    // A drag to the right is the iOS back swipe, and a vertical drag scrolls.
    activeOffsetX: -ACTIVATION_OFFSET,
    failOffsetX: ACTIVATION_OFFSET,
    failOffsetY: [-ACTIVATION_OFFSET, ACTIVATION_OFFSET],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsSwiping, true);
    },
    onUpdate: ({translationX}) => {
      'worklet';
      offsetX.value = Math.min(translationX, 0);
    },
    onDeactivate: ({canceled, translationX, velocityX}) => {
      'worklet';
      const projectedX = translationX + velocityX * PROJECTION_SECONDS;
      if (!canceled && projectedX < -DELETE_OFFSET) {
        offsetX.value = withTiming(-MAX_CONTENT_WIDTH, SLIDE_TIMING, () =>
          scheduleOnRN(onDelete),
        );
      } else {
        offsetX.value = withTiming(0, SLIDE_TIMING, isFinished =>
          scheduleOnRN(setIsSwiping, !isFinished),
        );
      }
    },
  });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offsetX.value}],
  }));

  return (
    <View>
      {isSwiping && (
        <View style={styles.underlay}>
          <Icon name="trash-can-outline" size={26} />
        </View>
      )}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={slideStyle}>{children(isSwiping)}</Animated.View>
      </GestureDetector>
    </View>
  );
}
