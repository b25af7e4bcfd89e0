import {convertDbToPower} from './math';
import {HOP_SECONDS, getSmoothingFactor} from './timeBase';

const SILENCE_POWER = convertDbToPower(-55);
const SILENCE_SECONDS = 3;
const DROP_BELOW_SOUND = convertDbToPower(-20);
const RISE_OVER_ROOM = convertDbToPower(10);
// After digital silence, the converter's own noise must not count as a rise.
const MIN_ROOM_POWER = convertDbToPower(-85);
// Short, so that the hits of very quiet music still count as sound.
const BLOCK_HOPS = 4;
const BLOCK_SECONDS = BLOCK_HOPS * HOP_SECONDS;
const SOUND_SMOOTHING = getSmoothingFactor(3, BLOCK_SECONDS);
const ROOM_SMOOTHING = getSmoothingFactor(0.4, BLOCK_SECONDS);

/** Decides from the raw level and the gain whether the input is silent. */
export function createSilenceGate() {
  let hopCount = 0;
  let powerSum = 0;
  let quietSeconds = 0;
  let soundPower = 0;
  let quietPower = 0;
  let roomPower = 0;
  let isSilent = false;

  // Full gain lifts a quiet room over the threshold, hence the second condition.
  const isQuiet = (power, gain) =>
    power * gain * gain < SILENCE_POWER ||
    (power < SILENCE_POWER && power < soundPower * DROP_BELOW_SOUND);

  function detectSilenceStart(power, gain) {
    if (!isQuiet(power, gain)) {
      quietSeconds = 0;
      soundPower += SOUND_SMOOTHING * (power - soundPower);
      return;
    }
    quietSeconds += BLOCK_SECONDS;
    quietPower += ROOM_SMOOTHING * (power - quietPower);
    roomPower = quietPower;
    isSilent = quietSeconds >= SILENCE_SECONDS;
  }

  function detectSilenceEnd(power) {
    if (power > Math.max(roomPower, MIN_ROOM_POWER) * RISE_OVER_ROOM) {
      isSilent = false;
      quietSeconds = 0;
      soundPower = 0;
      return;
    }
    // The room level only falls, so that a slow fade-in also ends the silence.
    quietPower += ROOM_SMOOTHING * (power - quietPower);
    roomPower = Math.min(roomPower, quietPower);
  }

  /** Takes one hop's raw power and returns whether the input is now silent. */
  function detectSilence(hopPower, gain) {
    powerSum += hopPower;
    hopCount++;
    if (hopCount === BLOCK_HOPS) {
      if (isSilent) {
        detectSilenceEnd(powerSum / hopCount);
      } else {
        detectSilenceStart(powerSum / hopCount, gain);
      }
      powerSum = 0;
      hopCount = 0;
    }
    return isSilent;
  }

  return {detectSilence};
}
