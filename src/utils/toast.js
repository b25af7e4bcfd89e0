import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const DURATIONS_MS = {success: 2500, error: 5000};

function showToast(type, message, {position = 'bottom'} = {}) {
  Toast.show({
    type,
    text1: message,
    position,
    visibilityTime: DURATIONS_MS[type],
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message, options) {
  showToast('success', message, options);
}

export function showErrorToast(message) {
  showToast('error', message);
}
