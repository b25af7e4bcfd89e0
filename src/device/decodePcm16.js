/* global atob */

const INT32_SCALE = 2 ** -31;

/** Decodes base64 little-endian 16-bit PCM into samples in [-1, 1). */
export function decodePcm16(base64) {
  // atob is native in Hermes, so only the loop below is interpreted.
  const bytes = atob(base64);
  const sampleCount = bytes.length >> 1;
  const samples = new Float32Array(sampleCount);
  for (let index = 0, offset = 0; index < sampleCount; index++, offset += 2) {
    // The two bytes fill the upper half of an int32, which keeps their sign.
    samples[index] =
      ((bytes.charCodeAt(offset + 1) << 24) |
        (bytes.charCodeAt(offset) << 16)) *
      INT32_SCALE;
  }
  return samples;
}
