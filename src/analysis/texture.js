import {BAND_COUNT} from './bandSpectrum';
import {computeMean} from './math';
import {createRingBuffer} from './ringBuffer';
import {LOUDNESS_EXPONENT} from './spectralFlux';
import {HOP_SECONDS, WINDOW_HOPS, getSmoothingFactor} from './timeBase';

// 93 ms: shorter than a note, and long enough to average out a hum's ripple.
const BLOCK_HOPS = 8;
// From about 250 Hz to 3 kHz the bands are narrow enough to resolve partials.
const FIRST_PITCH_BAND = 5;
const LAST_PITCH_BAND = 42;
const CONTRAST_SMOOTHING = getSmoothingFactor(1.5, BLOCK_HOPS * HOP_SECONDS);
// Keeps the slight, slow beating of a held chord from counting as notes.
const CONTRAST_VARIANCE_FLOOR = 10;

const createBlockHistory = () => createRingBuffer(WINDOW_HOPS / BLOCK_HOPS);
const averageHistory = history => computeMean(history.readValues());

/**
 * Measures how the spectrum moves from block to block. `blockChange` is the
 * part of `loudness` that moves. `pitchPersistence` is how well one block's
 * peaks predict the next: notes hold their pitch, speech glides, noise has none.
 */
export function createTextureMeter() {
  const blockPowers = new Float64Array(BAND_COUNT);
  const previousLoudness = new Float64Array(BAND_COUNT);
  const meanContrasts = new Float64Array(BAND_COUNT);
  const previousDeviations = new Float64Array(BAND_COUNT);
  const loudnessSums = createBlockHistory();
  const squaredChanges = createBlockHistory();
  const variances = createBlockHistory();
  const covariances = createBlockHistory();
  let hopCount = 0;

  function updateLoudness() {
    let changeSum = 0;
    let loudnessSum = 0;
    for (let band = 0; band < BAND_COUNT; band++) {
      const loudness = blockPowers[band] ** LOUDNESS_EXPONENT;
      changeSum += Math.abs(loudness - previousLoudness[band]);
      loudnessSum += loudness;
      previousLoudness[band] = loudness;
    }
    // The first block has no predecessor.
    if (hopCount > BLOCK_HOPS) {
      loudnessSums.pushValue(loudnessSum);
      squaredChanges.pushValue(changeSum * changeSum);
    }
  }

  function updatePitchPersistence(floorPower) {
    const smoothing = Math.max(CONTRAST_SMOOTHING, BLOCK_HOPS / hopCount);
    let variance = 0;
    let covariance = 0;
    for (let band = FIRST_PITCH_BAND; band <= LAST_PITCH_BAND; band++) {
      const neighbourPower = Math.sqrt(
        blockPowers[band - 1] * blockPowers[band + 1],
      );
      const contrast = Math.log(
        (blockPowers[band] + floorPower) / (neighbourPower + floorPower),
      );
      // The mean holds the room's resonances and any hum.
      meanContrasts[band] += smoothing * (contrast - meanContrasts[band]);
      const deviation = contrast - meanContrasts[band];
      variance += deviation * deviation;
      covariance += deviation * previousDeviations[band];
      previousDeviations[band] = deviation;
    }
    variances.pushValue(variance);
    covariances.pushValue(covariance);
  }

  function pushBands(bandPowers, floorPower) {
    for (let band = 0; band < BAND_COUNT; band++) {
      blockPowers[band] += bandPowers[band] / BLOCK_HOPS;
    }
    hopCount++;
    if (hopCount % BLOCK_HOPS === 0) {
      updateLoudness();
      updatePitchPersistence(floorPower);
      blockPowers.fill(0);
    }
  }

  const measureTexture = () => ({
    loudness: averageHistory(loudnessSums),
    blockChange: Math.sqrt(averageHistory(squaredChanges)),
    pitchPersistence:
      averageHistory(covariances) /
      (averageHistory(variances) + CONTRAST_VARIANCE_FLOOR),
  });

  return {pushBands, measureTexture};
}
