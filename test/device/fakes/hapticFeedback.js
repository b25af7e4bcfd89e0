/* eslint-env jest */
// Fakes RNHapticFeedback.mm and RNReactNativeHapticFeedbackModuleImpl.java.
import {NativeModules, Platform} from 'react-native';

export const fakeVibrator = {};

beforeEach(() => {
  Object.assign(fakeVibrator, {isRingerSilent: false, playedEffects: []});
});

NativeModules.RNHapticFeedback = {
  trigger(effect, {ignoreAndroidSystemSettings}) {
    const isMuted =
      Platform.OS === 'android' &&
      fakeVibrator.isRingerSilent &&
      !ignoreAndroidSystemSettings;
    if (!isMuted) {
      fakeVibrator.playedEffects.push(effect);
    }
  },
};
