import {fakeMicrophone, fakePermission} from './fakes';

import {renderNoise, renderSilence} from '../../dev/audio/signals';
import {createAudioSource} from '../../src/device/audioSource';

const playNoise = seconds => fakeMicrophone.playSamples(renderNoise({seconds}));
const playZeros = seconds =>
  fakeMicrophone.playSamples(renderSilence({seconds}));

let audioSource;
let onChunk;

beforeEach(() => {
  fakePermission.isGranted = true;
  audioSource = createAudioSource();
  onChunk = jest.fn();
  audioSource.start(onChunk);
});

afterEach(() => audioSource.stop());

describe('capture', () => {
  test('records mono 16-bit audio at 44.1 kHz without voice processing', () => {
    expect(fakeMicrophone.isRecording).toBe(true);
    expect(fakeMicrophone.options).toMatchObject({
      sampleRate: 44100,
      channels: 1,
      bitsPerSample: 16,
      audioSource: 6,
    });
  });

  test('delivers a chunk as floats with its sample rate', () => {
    const samples = Float32Array.of(0.25, -0.5, 0);

    fakeMicrophone.emitChunk(samples);

    expect(onChunk.mock.calls).toEqual([[samples, 44100]]);
  });

  test('stop releases the microphone and the native listener', () => {
    audioSource.stop();

    expect(fakeMicrophone.isRecording).toBe(false);
    expect(fakeMicrophone.listenerCount).toBe(0);
  });

  test('drops a chunk that was queued before stop', () => {
    audioSource.stop();
    fakeMicrophone.emitChunk([0.5]);

    expect(onChunk).not.toHaveBeenCalled();
  });

  test('delivers only to the new callback after a restart', () => {
    const onChunkAfterRestart = jest.fn();

    audioSource.stop();
    audioSource.start(onChunkAfterRestart);
    playNoise(0.5);

    expect(onChunk).not.toHaveBeenCalled();
    expect(onChunkAfterRestart).toHaveBeenCalled();
  });
});

describe('interruptions', () => {
  let onInterrupt;
  let unsubscribe;

  beforeEach(() => {
    onInterrupt = jest.fn();
    unsubscribe = audioSource.onInterrupt(onInterrupt);
    playNoise(0.5);
  });

  test('reports an interruption after 2 s of zeros', () => {
    playZeros(1.99);
    expect(onInterrupt).not.toHaveBeenCalled();

    playZeros(0.01);
    expect(onInterrupt.mock.calls).toEqual([[true]]);
  });

  test('reports each start and end once', () => {
    playZeros(5);
    playNoise(1);
    playZeros(5);

    expect(onInterrupt.mock.calls).toEqual([[true], [false], [true]]);
  });

  test('keeps delivering chunks while interrupted', () => {
    playZeros(2);
    onChunk.mockClear();
    playZeros(1);

    expect(onChunk).toHaveBeenCalled();
  });

  test('restarts the count at the smallest nonzero sample', () => {
    playZeros(1.5);
    fakeMicrophone.emitChunk([0, 1 / 32768, 0]);
    playZeros(1.5);

    expect(onInterrupt).not.toHaveBeenCalled();
  });

  test('begins uninterrupted after a restart', () => {
    playZeros(2);
    audioSource.stop();
    audioSource.start(onChunk);
    playZeros(3);

    expect(onInterrupt.mock.calls).toEqual([[true], [true]]);
  });

  test('delivers no chunk after a listener calls stop', () => {
    playZeros(1.99);
    onChunk.mockClear();
    onInterrupt.mockImplementation(audioSource.stop);
    playZeros(0.01);

    expect(onChunk).not.toHaveBeenCalled();
  });

  test('does not call an unsubscribed listener', () => {
    unsubscribe();
    playZeros(2);

    expect(onInterrupt).not.toHaveBeenCalled();
  });
});
