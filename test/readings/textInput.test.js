import fc from 'fast-check';
import {
  countCodePoints,
  limitInsertion,
  sanitizeText,
} from '../../src/utils/textInput';

describe('limitInsertion with a limit of 5', () => {
  test.each([
    ['accepts text within the limit', 'abc', 'abcde', 'abcde'],
    ['blocks typing at the end', 'abcde', 'abcdeX', 'abcde'],
    ['blocks typing in the middle', 'abcde', 'abXcde', 'abcde'],
    ['blocks typing at the start', 'abcde', 'Xabcde', 'abcde'],
    ['truncates a paste in the middle', 'abc', 'aWXYZbc', 'aWXbc'],
    ['truncates a paste over a selection', 'abcde', 'aWXYZe', 'aWXYe'],
    ['truncates a paste that ends like the text', 'abc', 'abcXYc', 'abcXY'],
    ['keeps a surrogate pair whole', 'abcd', 'abcd🔥🔥', 'abcd🔥'],
  ])('%s', (_, previousText, nextText, expectedText) => {
    expect(limitInsertion(previousText, nextText, 5)).toBe(expectedText);
  });

  test('removes exactly the code points over the limit', () => {
    const unit = fc.constantFrom('a', 'b', '🔥');
    fc.assert(
      fc.property(
        fc.string({unit, maxLength: 5}),
        fc.string({unit}),
        (previousText, nextText) => {
          const limitedText = limitInsertion(previousText, nextText, 5);

          expect(countCodePoints(limitedText)).toBe(
            Math.min(countCodePoints(nextText), 5),
          );
        },
      ),
      {seed: 1, numRuns: 500},
    );
  });
});

describe('sanitizeText', () => {
  test.each(['\n', '\r', '\r\n', '\u2028'])(
    'normalizes the line break %j',
    lineBreak => {
      expect(sanitizeText(`a${lineBreak}b`, false)).toBe('a b');
      expect(sanitizeText(`a${lineBreak}b`, true)).toBe('a\nb');
    },
  );

  test('replaces a tab with a space', () => {
    expect(sanitizeText('Artist\tTitle', false)).toBe('Artist Title');
  });

  test('removes NUL and lone surrogates', () => {
    expect(sanitizeText('a\0b\ud83dc', false)).toBe('abc');
  });

  test('keeps emoji sequences, accents and right-to-left text', () => {
    const text = '👩🏽‍🎤 Cafe\u0301 می\u200cخواهم';

    expect(sanitizeText(text, false)).toBe(text);
  });
});
