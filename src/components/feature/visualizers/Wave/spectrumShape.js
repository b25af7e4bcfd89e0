import {createRange} from '../range';

export const BAR_COUNT = 64;

const BAR_WIDTH_RATIO = 0.62;
// The detector's levels are linear in decibels, which looks flat without this.
const CONTRAST_EXPONENT = 2;
// Music has less energy in its upper bands, so the gain rises with the index.
const GAIN_PER_BAR = 0.014;

export const selectBarLevels = ({spectrum}) =>
  spectrum.map((level, index) =>
    Math.min(1, (1 + GAIN_PER_BAR * index) * level ** CONTRAST_EXPONENT),
  );

/** Returns the bars' geometry in an area centred on the origin. */
export function createBarGeometry(width, height) {
  const pitch = width / BAR_COUNT;
  const barWidth = Math.round(BAR_WIDTH_RATIO * pitch);
  return {
    barWidth,
    leftEdges: createRange(BAR_COUNT).map(index =>
      Math.round((index + 0.5) * pitch - (width + barWidth) / 2),
    ),
    right: Math.round(width / 2),
    bottom: Math.round(height / 2),
    fullHeight: height - barWidth / 2,
  };
}

export const buildFullBarsPath = ({barWidth, leftEdges, bottom, fullHeight}) =>
  leftEdges
    .map(x => `M${x} ${bottom}v${-fullHeight}h${barWidth}V${bottom}Z`)
    .join('');

/** Returns the area above the bars, with a round notch for the top of each. */
export function buildMaskPath(levels, scale, geometry) {
  'worklet';
  const {barWidth, leftEdges, right, bottom, fullHeight} = geometry;
  // Control points at this height make a cubic curve nearly a semicircle.
  const controlY = Math.round((-2 * barWidth) / 3);
  const notch = `c0 ${controlY} ${barWidth} ${controlY} ${barWidth} 0`;
  let path = `M${-right} ${-bottom}V${bottom}`;
  for (let index = 0; index < BAR_COUNT; index++) {
    const height =
      barWidth / 2 + scale * levels[index] * (fullHeight - barWidth);
    path += `L${leftEdges[index]} ${Math.round(bottom - height)}${notch}`;
  }
  return `${path}H${right}V${-bottom}Z`;
}
