/* eslint-env jest */
// Fakes ReactNativeKCKeepAwake.mm and KCKeepAwakeImpl.java.
import {NativeModules} from 'react-native';

export const fakeDisplay = {};

beforeEach(() => {
  fakeDisplay.isKeptAwake = false;
});

NativeModules.ReactNativeKCKeepAwake = {
  activate() {
    fakeDisplay.isKeptAwake = true;
  },
  deactivate() {
    fakeDisplay.isKeptAwake = false;
  },
};
