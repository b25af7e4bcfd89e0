// Importing this file registers the fake native modules. Import it before
// src/device, because the libraries look their modules up when they load.
export {fakeBattery} from './deviceInfo';
export {fakeVibrator} from './hapticFeedback';
export {fakeDisplay} from './keepAwake';
export {fakeMicrophone} from './liveAudioStream';
export {fakePermission, MAX_PROMPT_COUNT} from './permissions';
export {fakeSqlite} from './sqlite';
