import LinearGradient from 'react-native-linear-gradient';

import {createAudioSource} from './audioSource';
import {haptics} from './haptics';
import {keepAwake} from './keepAwake';
import {lowPower} from './lowPower';
import {microphonePermission} from './microphonePermission';
import {openDatabase} from './openDatabase';

export const device = {
  audioSource: createAudioSource(),
  microphonePermission,
  openDatabase,
  haptics,
  keepAwake,
  lowPower,
  Gradient: LinearGradient,
};
