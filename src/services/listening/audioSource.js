/**
 * The app's interface to a microphone. `device.audioSource` implements it.
 *
 * @typedef {object} AudioSource
 * @property {(onChunk: ChunkListener) => void | Promise<void>} start
 *   Starts capture, uninterrupted. Throws or rejects if capture cannot start.
 * @property {() => void} stop
 *   Releases the microphone. No chunk or interruption follows the call.
 * @property {(listener: (isInterrupted: boolean) => void) => () => void} onInterrupt
 *   Reports `true` when the system takes the input away and `false` when it is
 *   back. Capture stays on in between. Returns a function that unsubscribes.
 *
 * @callback ChunkListener
 * @param {Float32Array} samples Mono, in [-1, 1]. Valid only during the call.
 * @param {number} sampleRate In Hz.
 */

const STALL_TIMEOUT_MS = 2000;

/**
 * Adds a watchdog to `audioSource`: `onStall` is called when capture is on and
 * no chunk has arrived for STALL_TIMEOUT_MS.
 *
 * @param {AudioSource} audioSource
 */
export function createMonitoredCapture(audioSource, {onChunk, onStall}) {
  let stallTimer;

  function resetWatchdog() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(onStall, STALL_TIMEOUT_MS);
  }

  async function start() {
    resetWatchdog();
    try {
      await audioSource.start((samples, sampleRate) => {
        resetWatchdog();
        onChunk(samples, sampleRate);
      });
    } catch {
      // A failed start delivers no chunks, so the watchdog reports it.
    }
  }

  function stop() {
    clearTimeout(stallTimer);
    audioSource.stop();
  }

  return {start, stop};
}
