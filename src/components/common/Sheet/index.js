import {useEffect} from 'react';
import {Pressable, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {KeyboardAvoider} from '../KeyboardAvoider';
import {styles} from './style';

const ENTRY_OFFSET = 120;
const DISMISS_OFFSET = 80;
const SLIDE_TIMING = {duration: 240, easing: Easing.out(Easing.cubic)};

/**
 * The bottom sheet of a `transparentModal` route. A tap on the scrim or a drag
 * down on the handle calls `onRequestClose`.
 */
export function Sheet({label, onRequestClose, children}) {
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_OFFSET);

  useEffect(() => {
    offsetY.value = withTiming(0, SLIDE_TIMING);
  }, [offsetY]);

  const dragGesture = usePanGesture({
    onUpdate: ({translationY}) => {
      'worklet';
      offsetY.value = Math.max(translationY, 0);
    },
    onDeactivate: ({canceled, translationY}) => {
      'worklet';
      offsetY.value = withTiming(0, SLIDE_TIMING);
      if (!canceled && translationY > DISMISS_OFFSET) {
        scheduleOnRN(onRequestClose);
      }
    },
  });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offsetY.value}],
  }));

  return (
    <KeyboardAvoider style={[styles.scrim, {paddingTop: insets.top}]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="sheet-scrim"
        onPress={onRequestClose}
        style={styles.dismissArea}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onRequestClose}
        style={[styles.panel, {paddingBottom: insets.bottom}, slideStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.dragArea}>
            <View style={styles.handle} />
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </KeyboardAvoider>
  );
}
