import {getRandom} from '../random';
import {createRange} from '../range';

const ROW_COUNT = 11;
const COLUMN_COUNT = 24;
const COLUMN_ANGLE = (2 * Math.PI) / COLUMN_COUNT;
// The ball is seen from slightly below, which curves its rows.
const TILT = 0.24;
const TILT_SINE = Math.sin(TILT);
const TILT_COSINE = Math.cos(TILT);
// The unit normal of the brightest facet: x right, y down, z toward the viewer.
const LIGHT = {x: -0.38, y: -0.4, z: 0.83};

// The indices into the ball's palette: a ramp from dark to bright, then tints.
const SHADE_COUNT = 5;
const TINT_COUNT = 2;
const TINTED_FRACTION = 0.3;

/** Returns the circle of latitude `row` rows below the top of a unit sphere. */
function getParallel(row) {
  const polarAngle = (Math.PI * row) / ROW_COUNT;
  return {y: -Math.cos(polarAngle), radius: Math.sin(polarAngle)};
}

function createFacet(seed) {
  const isTinted = getRandom(seed, 20) < TINTED_FRACTION;
  return {
    tintIndex: isTinted
      ? SHADE_COUNT + Math.floor(TINT_COUNT * getRandom(seed, 21))
      : null,
    reflectance: getRandom(seed, 22),
  };
}

const EDGES = createRange(ROW_COUNT + 1).map(getParallel);
const ROWS = createRange(ROW_COUNT).map(row => ({
  ...getParallel(row + 0.5),
  facets: createRange(COLUMN_COUNT).map(column =>
    createFacet(row * COLUMN_COUNT + column),
  ),
}));

/** Returns the projected "x y " of each vertex on the meridian at `longitude`. */
function projectMeridian(longitude, radius) {
  'worklet';
  const scaleX = radius * Math.sin(longitude);
  const depthToY = radius * Math.cos(longitude) * TILT_SINE;
  return EDGES.map(edge => {
    const x = Math.round(edge.radius * scaleX);
    const y = Math.round(
      radius * edge.y * TILT_COSINE - edge.radius * depthToY,
    );
    return `${x} ${y} `;
  });
}

function getPaletteIndex(facet, illumination) {
  'worklet';
  const brightness =
    0.55 * facet.reflectance + 0.6 * Math.max(0, illumination) ** 3;
  const shadeIndex = Math.min(
    SHADE_COUNT - 1,
    Math.floor(brightness * (SHADE_COUNT - 0.5)),
  );
  return facet.tintIndex ?? shadeIndex;
}

/** Returns one path for each palette colour, holding its visible facets. */
export function buildFacetPaths(rotation, radius) {
  'worklet';
  const paths = new Array(SHADE_COUNT + TINT_COUNT).fill('');
  let left = projectMeridian(rotation, radius);
  for (let column = 0; column < COLUMN_COUNT; column++) {
    const right = projectMeridian(
      rotation + (column + 1) * COLUMN_ANGLE,
      radius,
    );
    const longitude = rotation + (column + 0.5) * COLUMN_ANGLE;
    const sine = Math.sin(longitude);
    const cosine = Math.cos(longitude);
    for (let index = 0; index < ROW_COUNT; index++) {
      const row = ROWS[index];
      const depth = row.radius * cosine;
      const normalZ = depth * TILT_COSINE + row.y * TILT_SINE;
      if (normalZ > 0) {
        const normalX = row.radius * sine;
        const normalY = row.y * TILT_COSINE - depth * TILT_SINE;
        const illumination =
          normalX * LIGHT.x + normalY * LIGHT.y + normalZ * LIGHT.z;
        paths[getPaletteIndex(row.facets[column], illumination)] +=
          `M${left[index]}L${right[index]}${right[index + 1]}${left[index + 1]}Z`;
      }
    }
    left = right;
  }
  return paths;
}
