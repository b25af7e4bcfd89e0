import {KeyboardAvoidingView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {styles} from './style';

/**
 * Keeps `children` above the keyboard. It must be the root view of a screen:
 * KeyboardAvoidingView compares its parent-relative frame with the keyboard's.
 */
export function KeyboardAvoider({children, style}) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      // An edge-to-edge Android window does not resize, so it needs padding too.
      behavior="padding"
      // The keyboard covers the bottom inset, which `children` already include.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}
