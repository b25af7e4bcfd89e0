import {Linking, PermissionsAndroid, Platform} from 'react-native';
import {check, PERMISSIONS, request, RESULTS} from 'react-native-permissions';

const {RECORD_AUDIO} = PermissionsAndroid.PERMISSIONS;
const {MICROPHONE} = PERMISSIONS.IOS;

export const microphonePermission = {
  ...Platform.select({
    android: {
      check: () => PermissionsAndroid.check(RECORD_AUDIO),
      request: async () =>
        (await PermissionsAndroid.request(RECORD_AUDIO)) ===
        PermissionsAndroid.RESULTS.GRANTED,
    },
    // The audio library triggers the iOS prompt but cannot report a denial.
    ios: {
      check: async () => (await check(MICROPHONE)) === RESULTS.GRANTED,
      request: async () => (await request(MICROPHONE)) === RESULTS.GRANTED,
    },
  }),
  openSettings: () => Linking.openSettings(),
};
