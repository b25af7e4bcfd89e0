import {trigger} from 'react-native-haptic-feedback';

export const haptics = {
  // The tick is light because the microphone can pick it up as a beat. It is
  // opt-in, so Android's silent ringer mode does not mute it.
  tick: () => trigger('impactLight', {ignoreAndroidSystemSettings: true}),
};
