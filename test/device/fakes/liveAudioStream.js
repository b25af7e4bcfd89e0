/* eslint-env jest */
// Fakes the patched RNLiveAudioStream.m and RNLiveAudioStreamModule.java.
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

import {fakePermission} from './permissions';

const IS_ANDROID = Platform.OS === 'android';
// A typical result of AudioRecord.getMinBufferSize at 44.1 kHz.
const MIN_BUFFER_BYTE_COUNT = IS_ANDROID ? 3584 : 0;
const DROPPED_CHUNK_COUNT = IS_ANDROID ? 2 : 0;

let chunkCount;

function encodePcm16(samples) {
  const integers = Int16Array.from(samples, sample =>
    Math.min(32767, Math.max(-32768, Math.round(sample * 32768))),
  );
  return Buffer.from(integers.buffer).toString('base64');
}

export const fakeMicrophone = {
  /** Emits a `data` event in any state, like one already queued for JavaScript. */
  emitChunk(samples) {
    DeviceEventEmitter.emit('data', encodePcm16(samples));
  },

  /** Delivers `samples` in the platform's chunk size while recording is on. */
  playSamples(samples) {
    if (!this.isRecording || this.isStalled) {
      return;
    }
    const chunkLength =
      Math.max(this.options.bufferSize, MIN_BUFFER_BYTE_COUNT) / 2;
    // Without permission, iOS records zeros.
    const input = fakePermission.isGranted ? samples : samples.map(() => 0);
    for (let offset = 0; offset < input.length; offset += chunkLength) {
      chunkCount++;
      if (chunkCount > DROPPED_CHUNK_COUNT) {
        this.emitChunk(input.subarray(offset, offset + chunkLength));
      }
    }
  },
};

beforeEach(() => {
  Object.assign(fakeMicrophone, {
    options: null,
    isRecording: false,
    // An iOS interruption or an Android read error ends the chunks until a restart.
    isStalled: false,
    listenerCount: 0,
  });
});

NativeModules.RNLiveAudioStream = {
  init(options) {
    fakeMicrophone.options = options;
  },
  start() {
    const canRecord =
      fakeMicrophone.options !== null &&
      (fakePermission.isGranted || !IS_ANDROID);
    // A failure is only logged.
    if (canRecord && !fakeMicrophone.isRecording) {
      fakeMicrophone.isRecording = true;
      fakeMicrophone.isStalled = false;
      chunkCount = 0;
    }
  },
  stop() {
    fakeMicrophone.isRecording = false;
    return IS_ANDROID ? Promise.resolve(null) : undefined;
  },
  addListener() {
    fakeMicrophone.listenerCount++;
  },
  removeListeners(count) {
    fakeMicrophone.listenerCount -= count;
  },
};
