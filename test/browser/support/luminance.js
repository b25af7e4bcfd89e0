import {PNG} from 'pngjs';

// The sRGB transfer function and channel weights of WCAG's relative luminance.
const LINEAR_VALUES = Array.from({length: 256}, (_, byte) => {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});

/** Returns the relative luminance of each pixel of the page, or of `clip`. */
export async function captureLuminance(page, clip) {
  const {data, width, height} = PNG.sync.read(await page.screenshot({clip}));
  return new Float32Array(width * height).map(
    (_, index) =>
      0.2126 * LINEAR_VALUES[data[4 * index]] +
      0.7152 * LINEAR_VALUES[data[4 * index + 1]] +
      0.0722 * LINEAR_VALUES[data[4 * index + 2]],
  );
}
