// Web Audio delivers blocks of 128 samples; a phone delivers about 1024.
const CHUNK_LENGTH = 1024;

class CaptureProcessor extends AudioWorkletProcessor {
  chunk = new Float32Array(CHUNK_LENGTH);
  sampleCount = 0;

  process([[block]]) {
    if (block) {
      this.chunk.set(block, this.sampleCount);
      this.sampleCount = (this.sampleCount + block.length) % CHUNK_LENGTH;
      if (this.sampleCount === 0) {
        this.port.postMessage(this.chunk);
      }
    }
    return true;
  }
}

registerProcessor('capture', CaptureProcessor);
