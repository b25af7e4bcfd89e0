import {GRADIENTS} from '../../src/constants/theme';
import {
  formatConfidence,
  getConfidenceColors,
} from '../../src/utils/confidence';

test.each([
  [0, '0%', 'red'],
  [0.29, '29%', 'red'],
  [0.399, '39%', 'red'],
  [0.4, '40%', 'amber'],
  [0.499, '49%', 'amber'],
  [0.699, '69%', 'amber'],
  [0.7, '70%', 'green'],
  [1, '100%', 'green'],
])(
  'confidence %d shows as %s in %s',
  (confidence, expectedText, expectedColor) => {
    expect(formatConfidence(confidence)).toBe(expectedText);
    expect(getConfidenceColors(confidence).gradient).toBe(
      GRADIENTS[expectedColor],
    );
  },
);
