// Each of these voice filters would suppress or distort music.
const CONSTRAINTS = {
  audio: {
    echoCancellation: false,
    noiseSuppression: false,
    autoGainControl: false,
  },
};

// Frames last 10 ms, so a busy page loses no audio for up to 2 s.
const MAX_BUFFERED_FRAMES = 200;

export const openMicrophoneStream = () =>
  navigator.mediaDevices.getUserMedia(CONSTRAINTS);

export const closeStream = stream =>
  stream.getTracks().forEach(track => track.stop());

export async function detectMicrophone() {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(({kind}) => kind === 'audioinput');
}

function downmixFrame(frame) {
  const samples = new Float32Array(frame.numberOfFrames);
  const channel = new Float32Array(frame.numberOfFrames);
  for (let planeIndex = 0; planeIndex < frame.numberOfChannels; planeIndex++) {
    frame.copyTo(channel, {planeIndex, format: 'f32-planar'});
    channel.forEach((sample, index) => {
      samples[index] += sample / frame.numberOfChannels;
    });
  }
  return samples;
}

/**
 * Sends microphone chunks to `onChunk` until `signal` aborts. It reads the track
 * directly: Web Audio runs on the output clock and pads a late input with
 * silence, which lowers the measured tempo on a busy machine.
 */
export async function captureMicrophone(onChunk, signal) {
  const stream = await openMicrophoneStream();
  if (signal.aborted) {
    closeStream(stream);
    return;
  }
  signal.addEventListener('abort', () => closeStream(stream));
  const [track] = stream.getAudioTracks();
  const processor = new window.MediaStreamTrackProcessor({
    track,
    maxBufferSize: MAX_BUFFERED_FRAMES,
  });
  processor.readable.pipeTo(
    new WritableStream({
      write(frame) {
        if (!signal.aborted) {
          onChunk(downmixFrame(frame), frame.sampleRate);
        }
        frame.close();
      },
    }),
  );
}
