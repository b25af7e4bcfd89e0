import {createRange} from '../range';

export const POINT_COUNT = 64;

const SAMPLES_PER_POINT = 6;
// A low shelf below about 300 Hz. A bass cycle is longer than the waveform and
// would otherwise bend the whole line into one arc.
const BASS_SMOOTHING = 0.22;
const BASS_ATTENUATION = 0.92;
// Maps the auto gain's target level to most of the height.
const AMPLITUDE_GAIN = 18;
const MIN_PEAK = 1e-6;
// Pins both ends of the line to its axis.
const TAPER = createRange(POINT_COUNT).map(
  index => Math.sin((Math.PI * index) / (POINT_COUNT - 1)) ** 1.2,
);

function downsample(samples) {
  const points = new Float32Array(
    Math.floor(samples.length / SAMPLES_PER_POINT),
  );
  for (let index = 0; index < points.length; index++) {
    let sum = 0;
    for (let offset = 0; offset < SAMPLES_PER_POINT; offset++) {
      sum += samples[index * SAMPLES_PER_POINT + offset];
    }
    points[index] = sum / SAMPLES_PER_POINT;
  }
  return points;
}

function attenuateBass(points) {
  let bass = points[0];
  return points.map(point => {
    bass += BASS_SMOOTHING * (point - bass);
    return point - BASS_ATTENUATION * bass;
  });
}

function findBestAlignment(points, previousPoints) {
  let best = {startIndex: 0, correlation: 0};
  for (
    let startIndex = 0;
    startIndex <= points.length - POINT_COUNT;
    startIndex++
  ) {
    let correlation = 0;
    for (let index = 0; index < POINT_COUNT; index++) {
      correlation += points[startIndex + index] * previousPoints[index];
    }
    if (Math.abs(correlation) > Math.abs(best.correlation)) {
      best = {startIndex, correlation};
    }
  }
  return best;
}

/**
 * Returns the part of the waveform, in the polarity, that is most like
 * `previousPoints`. Like an oscilloscope's trigger, this holds a note still.
 */
export function selectWaveformPoints({waveform}, previousPoints) {
  const points = attenuateBass(downsample(waveform));
  const {startIndex, correlation} = findBestAlignment(
    points,
    previousPoints ?? points,
  );
  const polarity = correlation < 0 ? -1 : 1;
  return points
    .subarray(startIndex, startIndex + POINT_COUNT)
    .map(point => polarity * point);
}

/** Returns a smooth curve that has `points` as its control points. */
export function buildWaveformPath(points, width, amplitude) {
  'worklet';
  const halfStep = Math.ceil(width / (POINT_COUNT - 2) / 2);
  // Compressing the peak, not each point, keeps loud shapes from turning square.
  const peak = Math.max(MIN_PEAK, ...points.map(Math.abs));
  const scaleY = (amplitude * Math.tanh(AMPLITUDE_GAIN * peak)) / peak;
  let controlX = -halfStep * (POINT_COUNT - 1);
  let controlY = 0;
  let path = `M${controlX} 0`;
  for (let index = 1; index < POINT_COUNT; index++) {
    const nextY = Math.round(scaleY * TAPER[index] * points[index]);
    const midpointY = Math.round((controlY + nextY) / 2);
    path += `Q${controlX} ${controlY} ${controlX + halfStep} ${midpointY}`;
    controlX += 2 * halfStep;
    controlY = nextY;
  }
  return path;
}
