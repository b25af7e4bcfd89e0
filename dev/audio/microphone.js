import captureProcessorUrl from './captureProcessor.js?url';

// Each of these voice filters would suppress or distort music.
const CONSTRAINTS = {
  audio: {
    echoCancellation: false,
    noiseSuppression: false,
    autoGainControl: false,
  },
};

export const openMicrophoneStream = () =>
  navigator.mediaDevices.getUserMedia(CONSTRAINTS);

export const closeStream = stream =>
  stream.getTracks().forEach(track => track.stop());

export async function detectMicrophone() {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(({kind}) => kind === 'audioinput');
}

/** Sends microphone chunks to `onChunk` until `signal` aborts. */
export async function captureMicrophone(onChunk, signal) {
  const stream = await openMicrophoneStream();
  if (signal.aborted) {
    closeStream(stream);
    return;
  }
  const context = new AudioContext();
  signal.addEventListener('abort', () => {
    closeStream(stream);
    context.close();
  });
  await context.audioWorklet.addModule(captureProcessorUrl);
  if (signal.aborted) {
    return;
  }
  const processor = new AudioWorkletNode(context, 'capture', {
    channelCount: 1,
    channelCountMode: 'explicit',
    numberOfOutputs: 0,
  });
  processor.port.addEventListener(
    'message',
    ({data}) => onChunk(data, context.sampleRate),
    {signal},
  );
  processor.port.start();
  context.createMediaStreamSource(stream).connect(processor);
}
