// SQLite's text functions stop at NUL, and UTF-8 cannot encode a lone surrogate.
function isStorableCharacter(character) {
  const codePoint = character.codePointAt(0);
  const isControl = codePoint < 0x20 && character !== '\n';
  const isLoneSurrogate = codePoint >= 0xd800 && codePoint <= 0xdfff;
  return !isControl && !isLoneSurrogate;
}

function countCommonPrefix(first, second) {
  let count = 0;
  while (count < first.length && first[count] === second[count]) {
    count += 1;
  }
  return count;
}

export function countCodePoints(text) {
  return Array.from(text).length;
}

/**
 * Removes characters that cannot be stored. Each line break becomes "\n" if
 * `isMultiline`, otherwise a space.
 */
export function sanitizeText(text, isMultiline) {
  const spacedText = text
    .replace(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/g, isMultiline ? '\n' : ' ')
    .replace(/\t/g, ' ');
  return Array.from(spacedText).filter(isStorableCharacter).join('');
}

/**
 * Limits `nextText` to `maxLength` code points by truncating the inserted part,
 * so typing in the middle of a full field does not remove the end of its text.
 */
export function limitInsertion(previousText, nextText, maxLength) {
  const previous = Array.from(previousText);
  const next = Array.from(nextText);
  if (next.length <= maxLength) {
    return nextText;
  }
  const prefixLength = countCommonPrefix(previous, next);
  const suffixLength = countCommonPrefix(
    previous.slice(prefixLength).reverse(),
    next.slice(prefixLength).reverse(),
  );
  return [
    ...next.slice(0, maxLength - suffixLength),
    ...next.slice(next.length - suffixLength),
  ].join('');
}
