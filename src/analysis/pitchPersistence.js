import {BAND_COUNT} from './bandSpectrum';
import {computeMean} from './math';
import {createRingBuffer} from './ringBuffer';
import {HOP_SECONDS, WINDOW_HOPS, getSmoothingFactor} from './timeBase';

const BLOCK_HOPS = 8;
// From about 250 Hz to 3 kHz the bands are narrow enough to resolve partials.
const FIRST_BAND = 5;
const LAST_BAND = 42;
const MEAN_SMOOTHING = getSmoothingFactor(1.5, BLOCK_HOPS * HOP_SECONDS);
// Keeps the slight, slow beating of a held chord from counting as notes.
const VARIANCE_FLOOR = 10;

/**
 * Measures how well the spectrum's peaks in one 93 ms block predict those in
 * the next. Notes hold their pitch, speech glides, and noise has no pitch.
 */
export function createPitchPersistence() {
  const blockPowers = new Float64Array(BAND_COUNT);
  const meanContrasts = new Float64Array(BAND_COUNT);
  const previousDeviations = new Float64Array(BAND_COUNT);
  const variances = createRingBuffer(WINDOW_HOPS / BLOCK_HOPS);
  const covariances = createRingBuffer(WINDOW_HOPS / BLOCK_HOPS);
  let hopCount = 0;

  function finishBlock(floorPower) {
    const smoothing = Math.max(MEAN_SMOOTHING, BLOCK_HOPS / hopCount);
    let variance = 0;
    let covariance = 0;
    for (let band = FIRST_BAND; band <= LAST_BAND; band++) {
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
    blockPowers.fill(0);
  }

  function pushBands(bandPowers, floorPower) {
    for (let band = FIRST_BAND - 1; band <= LAST_BAND + 1; band++) {
      blockPowers[band] += bandPowers[band];
    }
    hopCount++;
    if (hopCount % BLOCK_HOPS === 0) {
      finishBlock(BLOCK_HOPS * floorPower);
    }
  }

  const measurePersistence = () =>
    computeMean(covariances.readValues()) /
    (computeMean(variances.readValues()) + VARIANCE_FLOOR);

  return {pushBands, measurePersistence};
}
