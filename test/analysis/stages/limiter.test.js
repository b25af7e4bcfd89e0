import {createLimiter} from '../../../src/analysis/limiter';
import {HOP_SIZE} from '../../../src/analysis/timeBase';

function limitConstantSignal(amplitude, gain) {
  const limiter = createLimiter();
  for (let hop = 0; hop < 1000; hop++) {
    limiter.limitHop(amplitude ** 2, amplitude, gain);
  }
  const [sample] = limiter.getWaveform(
    new Float32Array(HOP_SIZE).fill(amplitude),
  );
  return {sample, rms: limiter.getOutputRms()};
}

test('a signal under the ceiling gets the full gain', () => {
  expect(limitConstantSignal(0.1, 4)).toEqual({
    sample: expect.closeTo(0.4),
    rms: expect.closeTo(0.4),
  });
});

test('a louder signal is held at -1 dBFS', () => {
  expect(limitConstantSignal(0.5, 16)).toEqual({
    sample: expect.closeTo(0.891),
    rms: expect.closeTo(0.891),
  });
});
