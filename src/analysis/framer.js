import {FFT_SIZE} from './fft';
import {clamp} from './math';
import {ANALYSIS_RATE, HOP_SIZE} from './timeBase';

const CLIPPING_AMPLITUDE = 0.999;
const DC_CUTOFF_HZ = 10;
const DC_SMOOTHING = (2 * Math.PI * DC_CUTOFF_HZ) / ANALYSIS_RATE;

/**
 * Cuts a stream of chunks into half-overlapping frames with no DC offset, and
 * calls `onFrame(frame, hopPower, hopPeak, hasClipped)` once per hop. Samples
 * that are not finite become 0.
 */
export function createFramer(onFrame) {
  const pendingHop = new Float32Array(HOP_SIZE);
  const frame = new Float32Array(FFT_SIZE);
  const latestHop = frame.subarray(HOP_SIZE);
  let pendingCount = 0;
  let pendingEnergy = 0;
  let pendingPeakPower = 0;
  let hasPendingClip = false;
  let dcOffset = 0;

  function appendSamples(chunk, startIndex, endIndex) {
    // Hermes keeps local variables in registers, unlike captured ones.
    const hop = pendingHop;
    const smoothing = DC_SMOOTHING;
    const clippingPower = CLIPPING_AMPLITUDE * CLIPPING_AMPLITUDE;
    let count = pendingCount;
    let energy = pendingEnergy;
    let peakPower = pendingPeakPower;
    let offset = dcOffset;
    for (let index = startIndex; index < endIndex; index++) {
      let sample = chunk[index];
      // The negated comparison is also true for NaN.
      if (!(sample * sample < clippingPower)) {
        sample = Number.isFinite(sample) ? clamp(sample, -1, 1) : 0;
        hasPendingClip ||= sample !== 0;
      }
      sample -= offset;
      offset += smoothing * sample;
      const power = sample * sample;
      energy += power;
      if (power > peakPower) {
        peakPower = power;
      }
      hop[count++] = sample;
    }
    pendingCount = count;
    pendingEnergy = energy;
    pendingPeakPower = peakPower;
    dcOffset = offset;
  }

  function emitFrame() {
    frame.copyWithin(0, HOP_SIZE);
    latestHop.set(pendingHop);
    onFrame(
      frame,
      pendingEnergy / HOP_SIZE,
      Math.sqrt(pendingPeakPower),
      hasPendingClip,
    );
    pendingCount = 0;
    pendingEnergy = 0;
    pendingPeakPower = 0;
    hasPendingClip = false;
  }

  function pushChunk(chunk) {
    let startIndex = 0;
    while (startIndex < chunk.length) {
      const endIndex = Math.min(
        chunk.length,
        startIndex + HOP_SIZE - pendingCount,
      );
      appendSamples(chunk, startIndex, endIndex);
      startIndex = endIndex;
      if (pendingCount === HOP_SIZE) {
        emitFrame();
      }
    }
  }

  return {pushChunk, latestHop};
}
