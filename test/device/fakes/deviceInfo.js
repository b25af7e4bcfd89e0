/* eslint-env jest */
// Fakes the power state in RNDeviceInfo.m and RNDeviceModule.java.
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

let powerState;

export const fakeBattery = {
  setLowPowerMode(lowPowerMode) {
    powerState = {...powerState, lowPowerMode};
    // iOS emits only while the native module has listeners.
    if (Platform.OS === 'android' || this.listenerCount > 0) {
      DeviceEventEmitter.emit('RNDeviceInfo_powerStateDidChange', powerState);
    }
  },
};

beforeEach(() => {
  powerState = {
    batteryLevel: 0.5,
    batteryState: 'unplugged',
    lowPowerMode: false,
  };
  fakeBattery.listenerCount = 0;
});

NativeModules.RNDeviceInfo = {
  getPowerState: async () => powerState,
  addListener() {
    fakeBattery.listenerCount++;
  },
  removeListeners(count) {
    fakeBattery.listenerCount -= count;
  },
};
