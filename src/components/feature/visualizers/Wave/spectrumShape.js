export const BAR_COUNT = 64;

// The detector's levels are linear in decibels, which looks flat without this.
const CONTRAST_EXPONENT = 2;
// Music has less energy in its upper bands, so the gain rises with the index.
const GAIN_PER_BAR = 0.014;

export const selectBarLevels = ({spectrum}) =>
  spectrum.map((level, index) =>
    Math.min(1, (1 + GAIN_PER_BAR * index) * level ** CONTRAST_EXPONENT),
  );

/** Returns the path commands that precede each bar's height. */
export function createBarPrefixes(barPitch, baselineY) {
  return Array.from({length: BAR_COUNT}, (_, index) => {
    const x = (index - (BAR_COUNT - 1) / 2) * barPitch;
    return `M${Math.round(x)} ${Math.round(baselineY)}v-`;
  });
}

export function buildSpectrumPath(levels, barPrefixes, maxHeight) {
  'worklet';
  let path = '';
  for (let index = 0; index < BAR_COUNT; index++) {
    // A line of zero length would lose its round caps.
    path += barPrefixes[index] + (1 + Math.round(levels[index] * maxHeight));
  }
  return path;
}
