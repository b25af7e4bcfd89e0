import {getRandom} from '../random';
import {createRange} from '../range';

const ROW_COUNT = 12;
const ROW_ANGLE = Math.PI / ROW_COUNT;
const COLUMN_COUNT = 25;
const COLUMN_ANGLE = (2 * Math.PI) / COLUMN_COUNT;
// Facets are inset to leave gaps, which costs far less than stroking them.
const FACET_HALF_SIZE = 0.46;
// Facets that face the viewer less than this are too thin to see.
const MIN_NORMAL_Z = 0.12;
// The ball is seen from slightly below, which curves its rows.
const TILT = 0.24;
const TILT_SINE = Math.sin(TILT);
const TILT_COSINE = Math.cos(TILT);
// The unit normal of the brightest facet: x right, y down, z toward the viewer.
const LIGHT = {x: -0.38, y: -0.4, z: 0.83};

// MIRROR_COLORS lists the shades from dark to bright, then the tints.
const SHADE_COUNT = 5;
const TINT_COUNT = 2;
const TINTED_FRACTION = 0.28;

/** Returns the circle of latitude `rowPosition` rows below the top of a unit sphere. */
function getParallel(rowPosition) {
  const height = -Math.cos(ROW_ANGLE * rowPosition);
  const radius = Math.sin(ROW_ANGLE * rowPosition);
  return {
    centerY: height * TILT_COSINE,
    centerZ: height * TILT_SINE,
    radiusX: radius,
    radiusY: -radius * TILT_SINE,
    radiusZ: radius * TILT_COSINE,
  };
}

function createFacet(seed) {
  const isTinted = getRandom(seed, 20) < TINTED_FRACTION;
  const tintIndex = SHADE_COUNT + Math.floor(TINT_COUNT * getRandom(seed, 21));
  return {
    tintIndex: isTinted ? tintIndex : null,
    reflectance: getRandom(seed, 22),
  };
}

const ROWS = createRange(ROW_COUNT).map(rowIndex => ({
  top: getParallel(rowIndex + 0.5 - FACET_HALF_SIZE),
  middle: getParallel(rowIndex + 0.5),
  bottom: getParallel(rowIndex + 0.5 + FACET_HALF_SIZE),
  facets: createRange(COLUMN_COUNT).map(columnIndex =>
    createFacet(rowIndex * COLUMN_COUNT + columnIndex),
  ),
}));

function getMeridian(longitude) {
  'worklet';
  return {sine: Math.sin(longitude), cosine: Math.cos(longitude)};
}

function formatVertex(parallel, meridian, radius) {
  'worklet';
  const x = parallel.radiusX * meridian.sine;
  const y = parallel.centerY + parallel.radiusY * meridian.cosine;
  return ` ${Math.round(radius * x)} ${Math.round(radius * y)}`;
}

function getShadeIndex(reflectance, illumination) {
  'worklet';
  const brightness = 0.55 * reflectance + 0.5 * Math.max(0, illumination) ** 2;
  return Math.min(SHADE_COUNT - 1, Math.floor(brightness * SHADE_COUNT));
}

/** Returns one path for each of MIRROR_COLORS, holding its visible facets. */
export function buildFacetPaths(rotation, radius) {
  'worklet';
  const paths = new Array(SHADE_COUNT + TINT_COUNT).fill('');
  for (let columnIndex = 0; columnIndex < COLUMN_COUNT; columnIndex++) {
    const longitude = rotation + columnIndex * COLUMN_ANGLE;
    const {sine, cosine} = getMeridian(longitude);
    const left = getMeridian(longitude - FACET_HALF_SIZE * COLUMN_ANGLE);
    const right = getMeridian(longitude + FACET_HALF_SIZE * COLUMN_ANGLE);
    for (let rowIndex = 0; rowIndex < ROW_COUNT; rowIndex++) {
      const {top, middle, bottom, facets} = ROWS[rowIndex];
      const normalZ = middle.centerZ + middle.radiusZ * cosine;
      if (normalZ >= MIN_NORMAL_Z) {
        const illumination =
          LIGHT.x * middle.radiusX * sine +
          LIGHT.y * (middle.centerY + middle.radiusY * cosine) +
          LIGHT.z * normalZ;
        const {tintIndex, reflectance} = facets[columnIndex];
        paths[tintIndex ?? getShadeIndex(reflectance, illumination)] +=
          'M' +
          formatVertex(top, left, radius) +
          'L' +
          formatVertex(top, right, radius) +
          formatVertex(bottom, right, radius) +
          formatVertex(bottom, left, radius) +
          'Z';
      }
    }
  }
  return paths;
}
