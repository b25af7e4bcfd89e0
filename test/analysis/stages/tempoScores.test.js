import {FITTED_WEIGHTS} from '../../../src/analysis/fittedWeights';
import {findMaxIndex} from '../../../src/analysis/math';
import {
  getCandidateBpm,
  scoreCandidates,
} from '../../../src/analysis/tempoScores';
import {createCorrelation} from '../support/createCorrelation';
import {expectWithin} from '../support/expectations';

const getBestBpm = correlation =>
  getCandidateBpm(
    findMaxIndex(scoreCandidates(correlation, FITTED_WEIGHTS.metreTemplates)),
  );

test.each([
  [120, 120],
  [65, 130],
  [190, 95],
])('a pulse at %d BPM scores highest at %d', (bpm, expectedBpm) => {
  expectWithin(getBestBpm(createCorrelation(bpm)), expectedBpm, 0.5);
});

test('sixteenth notes are grouped in fours', () => {
  expectWithin(
    getBestBpm(createCorrelation(400, [1, 0.4, 0.6, 0.4])),
    100,
    0.5,
  );
});

test('triplets are grouped in threes', () => {
  expectWithin(getBestBpm(createCorrelation(300, [1, 0.4, 0.4])), 100, 0.5);
});

test('the scores do not depend on the height of the peaks', () => {
  const [strong, weak] = [1, 0.1].map(height =>
    Math.max(
      ...scoreCandidates(
        createCorrelation(120, [height]),
        FITTED_WEIGHTS.metreTemplates,
      ),
    ),
  );
  expect(weak).toBeCloseTo(strong);
});
