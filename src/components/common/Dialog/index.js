import {Keyboard, Modal, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Confirmation} from '../Confirmation';
import {styles} from './style';

/** Shows a Confirmation in a native modal. Android's system back cancels it. */
export function Dialog({isVisible, ...confirmationProps}) {
  const insets = useSafeAreaInsets();
  const {title, onCancel} = confirmationProps;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isVisible}
      onShow={() => Keyboard.dismiss()}
      onRequestClose={onCancel}>
      <View
        style={[
          styles.scrim,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}>
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={onCancel}
          style={styles.panel}>
          <Confirmation {...confirmationProps} />
        </View>
      </View>
    </Modal>
  );
}
