import {BAND_COUNT} from '../../../src/analysis/bandSpectrum';
import {
  createGroupFlux,
  createLoudnessFlux,
} from '../../../src/analysis/spectralFlux';

const createBands = power => new Float64Array(BAND_COUNT).fill(power);

function getLastGroupFlux(steadyPower, laterPowers) {
  const {computeFlux} = createGroupFlux();
  const powers = [...Array(100).fill(steadyPower), ...laterPowers];
  return powers.map(power => computeFlux(createBands(power), 0)[0]).at(-1);
}

describe('group flux', () => {
  test('is the same for a quiet and a loud rise of equal ratio', () => {
    expect(getLastGroupFlux(1, [4])).toBeGreaterThan(1);
    expect(getLastGroupFlux(1e-6, [4e-6])).toBeCloseTo(
      getLastGroupFlux(1, [4]),
    );
  });

  test('ignores a fall', () => {
    expect(getLastGroupFlux(1, [0.5])).toBe(0);
  });

  test('ignores a rise that stays under the recent peak', () => {
    expect(getLastGroupFlux(1, [10, 2, 5])).toBe(0);
  });
});

describe('loudness flux', () => {
  test('reports a step in two frames, and no fall', () => {
    const {computeFlux} = createLoudnessFlux();
    const fluxes = [0, 1, 1, 1, 0].map(
      power => computeFlux(createBands(power)) / BAND_COUNT,
    );
    expect(fluxes).toEqual([0, 1, 1, 0, 0]);
  });
});
