import {SAMPLE_RATE} from './signals';

/** Decodes `file` to mono samples at SAMPLE_RATE. */
export async function decodeAudioFile(file) {
  const decoder = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const buffer = await decoder.decodeAudioData(await file.arrayBuffer());
  const monoContext = new OfflineAudioContext(1, buffer.length, SAMPLE_RATE);
  const source = new AudioBufferSourceNode(monoContext, {buffer});
  source.connect(monoContext.destination);
  source.start();
  return (await monoContext.startRendering()).getChannelData(0);
}
