import {refineLag} from '../../../src/analysis/refineLag';
import {convertBpmToLag, convertLagToBpm} from '../../../src/analysis/timeBase';
import {createCorrelations} from '../support/createCorrelation';
import {expectWithin} from '../support/expectations';

test.each([
  ['a clean', 1],
  ['a weak', 0.2],
])('%s autocorrelation gives the decimal', (_, height) => {
  const lag = refineLag(
    createCorrelations(123.4, [height]),
    convertBpmToLag(124),
  );
  expectWithin(convertLagToBpm(lag), 123.4, 0.03);
});

test('without peaks, the candidate is kept', () => {
  expect(refineLag(createCorrelations(120, [0]), 41.5)).toBe(41.5);
});
