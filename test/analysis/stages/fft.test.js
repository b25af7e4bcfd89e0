import FFT from 'fft.js';
import {createRandom} from '../../../dev/audio/signals';
import {
  BIN_COUNT,
  FFT_SIZE,
  HANN_WINDOW,
  RECTANGULAR_WINDOW,
  createFft,
} from '../../../src/analysis/fft';

test.each([
  ['rectangular', RECTANGULAR_WINDOW],
  ['Hann', HANN_WINDOW],
])('powers under a %s window match fft.js', (_, weights) => {
  const samples = new Float64Array(FFT_SIZE).map(createRandom(1));
  const expected = new Float64Array(2 * FFT_SIZE);
  new FFT(FFT_SIZE).realTransform(
    expected,
    samples.map((sample, index) => sample * weights[index]),
  );

  const powers = new Float64Array(BIN_COUNT);
  createFft().computePowers(samples, weights, powers);

  powers.forEach((power, bin) =>
    expect(power).toBeCloseTo(
      expected[2 * bin] ** 2 + expected[2 * bin + 1] ** 2,
      8,
    ),
  );
});
