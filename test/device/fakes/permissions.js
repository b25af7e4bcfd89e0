/* eslint-env jest */
// Fakes RNPermissions.mm (iOS) and React Native's PermissionsModule.kt (Android).
import {NativeModules, Platform} from 'react-native';

const IOS_PERMISSION = 'ios.permission.MICROPHONE';
const ANDROID_PERMISSION = 'android.permission.RECORD_AUDIO';

// After this many denials the system no longer shows its prompt.
export const MAX_PROMPT_COUNT = Platform.select({ios: 1, android: 2});

export const fakePermission = {};

beforeEach(() => {
  Object.assign(fakePermission, {
    isGranted: false,
    isPromptAccepted: true,
    promptCount: 0,
  });
});

const canPrompt = () => fakePermission.promptCount < MAX_PROMPT_COUNT;

function showPrompt() {
  if (!fakePermission.isGranted && canPrompt()) {
    fakePermission.promptCount++;
    fakePermission.isGranted = fakePermission.isPromptAccepted;
  }
}

function getStatus(blockedStatus) {
  if (fakePermission.isGranted) {
    return 'granted';
  }
  return canPrompt() ? 'denied' : blockedStatus;
}

NativeModules.RNPermissions = {
  check: async permission =>
    permission === IOS_PERMISSION ? getStatus('blocked') : 'unavailable',
  async request(permission) {
    if (permission !== IOS_PERMISSION) {
      return 'unavailable';
    }
    showPrompt();
    return getStatus('blocked');
  },
};

NativeModules.PermissionsAndroid = {
  checkPermission: async permission =>
    permission === ANDROID_PERMISSION && fakePermission.isGranted,
  async requestPermission(permission) {
    if (permission !== ANDROID_PERMISSION) {
      return 'never_ask_again';
    }
    showPrompt();
    return getStatus('never_ask_again');
  },
};
