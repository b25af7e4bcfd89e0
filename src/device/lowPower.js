import {NativeEventEmitter, NativeModules} from 'react-native';
import {getPowerState} from 'react-native-device-info';

const deviceInfoEmitter = new NativeEventEmitter(NativeModules.RNDeviceInfo);

export const lowPower = {
  subscribe(listener) {
    let isSubscribed = true;

    function handlePowerState({lowPowerMode}) {
      if (isSubscribed) {
        listener(lowPowerMode);
      }
    }

    const subscription = deviceInfoEmitter.addListener(
      'RNDeviceInfo_powerStateDidChange',
      handlePowerState,
    );
    getPowerState().then(handlePowerState);

    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
