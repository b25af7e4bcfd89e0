import {createTempoPosterior} from '../../../src/analysis/tempoPosterior';
import {CANDIDATE_COUNT} from '../../../src/analysis/tempoScores';

/** Each window maps candidates to their scores; the others score 0. */
function getLastPick(...windows) {
  const {pickCandidate} = createTempoPosterior();
  return windows
    .map(scores =>
      pickCandidate(Object.assign(new Float64Array(CANDIDATE_COUNT), scores)),
    )
    .at(-1);
}

test('earlier windows settle a close choice', () => {
  expect(getLastPick({30: 7}, {30: 5, 90: 6}).candidate).toBe(30);
});

test('agreeing windows raise the odds', () => {
  expect(getLastPick({30: 5}, {30: 5}).logOdds).toBeGreaterThan(
    getLastPick({30: 5}).logOdds + 1,
  );
});

test('the first and the last candidate are neighbours', () => {
  const lastCandidate = CANDIDATE_COUNT - 1;
  expect(getLastPick({0: 7}, {[lastCandidate]: 5, 60: 6}).candidate).toBe(
    lastCandidate,
  );
});

test('a strong tempo that vanishes is forgotten at once', () => {
  expect(getLastPick({30: 14}, {30: 2, 90: 4})).toMatchObject({
    candidate: 90,
    hasMusicChanged: true,
  });
});

test('a crossfade over two windows counts as a change', () => {
  expect(getLastPick({30: 14}, {30: 7, 90: 7}, {90: 14}).hasMusicChanged).toBe(
    true,
  );
});
