import {renderNoise} from '../../../dev/audio/signals';
import {createBandSpectrum} from '../../../src/analysis/bandSpectrum';
import {findMaxIndex} from '../../../src/analysis/math';
import {expectWithin} from '../support/expectations';
import {renderTones} from '../support/sounds';

function getLevels(samples, gain = 1) {
  const spectrum = createBandSpectrum();
  spectrum.computeBandPowers(samples);
  return spectrum.getDisplayLevels(gain);
}

test('noise reaches all 64 bands', () => {
  const levels = getLevels(renderNoise({seconds: 0.1, levelDbfs: -18}));
  expect(levels.filter(level => level > 0 && level < 1)).toHaveLength(64);
});

test('each octave takes about the same number of bands', () => {
  const [low, middle, high] = [1500, 3000, 6000].map(hz =>
    findMaxIndex(getLevels(renderTones([hz], {seconds: 0.1}))),
  );
  expectWithin(middle - low, 12, 1);
  expectWithin(high - middle, 12, 1);
});

test('the display levels include the gain', () => {
  const tone = renderTones([1000], {seconds: 0.1, levelDbfs: -50});
  expect(
    Math.max(...getLevels(tone, 10)) - Math.max(...getLevels(tone)),
  ).toBeCloseTo(1 / 3);
});
