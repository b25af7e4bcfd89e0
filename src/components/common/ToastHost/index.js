import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {COLORS} from '../../../constants/theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {styles} from './style';

// Clears the header at the top, and the Undo bar or buttons at the bottom.
const EDGE_OFFSET = 80;

function ToastContent({text1: message, isVisible, icon, iconColor}) {
  // The library keeps a hidden toast mounted, where a screen reader finds it.
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <Icon name={icon} size={20} color={iconColor} />
      <Text
        variant="bodyStrong"
        color={COLORS.textOnAccent}
        style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG = {
  success: props => (
    <ToastContent
      {...props}
      icon="check-circle"
      iconColor={COLORS.textOnAccent}
    />
  ),
  error: props => (
    <ToastContent
      {...props}
      icon="alert-circle"
      iconColor={COLORS.redSurface}
    />
  ),
};

/** Renders the toasts of utils/toast.js. Native modals cover them. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      swipeable={false}
      topOffset={insets.top + EDGE_OFFSET}
      bottomOffset={insets.bottom + EDGE_OFFSET}
    />
  );
}
