import {
  concatenateSignals,
  renderGroove,
  renderNoise,
  scaleToLevel,
} from '../../../dev/audio/signals';
import {
  computeStandardDeviation,
  convertDbToAmplitude,
} from '../../../src/analysis/math';
import {expectWithin} from '../support/expectations';
import {recordDetector} from '../support/recordDetector';
import {renderTones} from '../support/sounds';

test.each([-38, -10])(
  'the level of music at %d dBFS settles between -24 and -12 dBFS',
  levelDbfs => {
    const {state} = recordDetector(
      scaleToLevel(renderGroove({bpm: 120, seconds: 8}), levelDbfs),
    );
    expectWithin(20 * Math.log10(state.outputRms), -18, 6);
  },
);

test('inputRms is the level before the gain', () => {
  expect(
    recordDetector(renderNoise({seconds: 5, levelDbfs: -40})).state.inputRms,
  ).toBeCloseTo(0.01, 3);
});

test('the waveform holds the latest 512 samples after the gain', () => {
  const {waveform} = recordDetector(renderTones([1000], {seconds: 6})).state;
  expect(waveform).toHaveLength(512);
  expect(computeStandardDeviation(waveform)).toBeCloseTo(
    convertDbToAmplitude(-18),
  );
});

test.each([
  [0.5, true],
  [1.2, false],
])('%d s after the microphone clips, isClipping is %s', (seconds, expected) => {
  const samples = concatenateSignals(
    Float32Array.of(1),
    renderNoise({seconds}),
  );
  expect(recordDetector(samples).state.isClipping).toBe(expected);
});

test('a loud hit at full gain is not clipping', () => {
  const samples = concatenateSignals(
    renderNoise({seconds: 9, levelDbfs: -50}),
    renderGroove({bpm: 120, seconds: 0.3}),
  );
  expect(recordDetector(samples).state.isClipping).toBe(false);
});
