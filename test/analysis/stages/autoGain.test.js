import {createAutoGain} from '../../../src/analysis/autoGain';
import {
  convertDbToAmplitude,
  convertDbToPower,
} from '../../../src/analysis/math';
import {HOP_SECONDS} from '../../../src/analysis/timeBase';
import {expectWithin} from '../support/expectations';

function getGainDb(levelDbfs, seconds) {
  const autoGain = createAutoGain();
  for (let time = 0; time < seconds; time += HOP_SECONDS) {
    autoGain.measureInput(convertDbToPower(levelDbfs));
    autoGain.adjustGain();
  }
  return 20 * Math.log10(autoGain.getGain());
}

test('the gain brings the input to -18 dBFS', () => {
  expect(getGainDb(-30, 10)).toBeCloseTo(12, 1);
});

test.each([
  [-50, 3],
  [0, -3],
])(
  'an input at %d dBFS moves the gain by %d dB in a second',
  (levelDbfs, expectedDb) => {
    expectWithin(getGainDb(levelDbfs, 1), expectedDb, 0.1);
  },
);

test.each([
  [-60, 16],
  [0, 0.5],
])('at %d dBFS the gain stops at %d', (levelDbfs, expectedGain) => {
  expect(convertDbToAmplitude(getGainDb(levelDbfs, 20))).toBeCloseTo(
    expectedGain,
  );
});
