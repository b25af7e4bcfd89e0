import {SAMPLE_RATE} from '../../dev/audio/signals';
import {
  CLUSTER_COUNT,
  getClusterStyle,
} from '../../src/components/feature/visualizers/Bursts/clusterMotion';
import {buildFacetPaths} from '../../src/components/feature/visualizers/Disco/ballGeometry';
import {projectColumn} from '../../src/components/feature/visualizers/Disco/reflectionGeometry';
import {getRotation} from '../../src/components/feature/visualizers/Disco/rotation';
import {
  BAR_COUNT,
  buildMaskPath,
  createBarGeometry,
} from '../../src/components/feature/visualizers/Wave/spectrumShape';
import {
  POINT_COUNT,
  buildWaveformPath,
  selectWaveformPoints,
} from '../../src/components/feature/visualizers/Wave/waveformShape';
import {createRange} from '../../src/components/feature/visualizers/range';
import {MIRROR_COLORS} from '../../src/constants/theme';

const parsePoints = path =>
  [...path.matchAll(/(-?\d+) (-?\d+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));

describe('Wave', () => {
  const createTone = phase => ({
    waveform: Float32Array.from({length: 512}, (_, index) =>
      Math.sin(phase + (2 * Math.PI * 440 * index) / SAMPLE_RATE),
    ),
  });
  const getRms = values => Math.hypot(...values) / Math.sqrt(values.length);
  const getPeakY = path =>
    Math.max(...parsePoints(path).map(({y}) => Math.abs(y)));

  test.each([1, 2, 3, 4, 5])(
    'a tone stands still when its phase moves by %i radians',
    phase => {
      const previousPoints = selectWaveformPoints(createTone(0), null);

      const points = selectWaveformPoints(createTone(phase), previousPoints);

      const differences = points.map(
        (point, index) => point - previousPoints[index],
      );
      expect(getRms(differences)).toBeLessThan(0.25 * getRms(points));
    },
  );

  test('a full-scale tone fills the amplitude and does not exceed it', () => {
    const points = selectWaveformPoints(createTone(0), null);

    const peakY = getPeakY(buildWaveformPath(points, 3900, 500));

    expect(peakY).toBeGreaterThan(400);
    expect(peakY).toBeLessThanOrEqual(500);
  });

  test('the spectrum mask uncovers each bar up to its level', () => {
    const geometry = createBarGeometry(3580, 1400);
    const {barWidth, bottom, fullHeight} = geometry;
    const levels = createRange(BAR_COUNT).map(index => index % 2);

    const notchStarts = buildMaskPath(levels, 1, geometry).match(/L[^c]+/g);

    const heights = parsePoints(notchStarts.join('')).map(
      ({y}) => bottom - y + barWidth / 2,
    );
    expect(heights).toEqual(
      levels.map(level => expect.closeTo(level ? fullHeight : barWidth, -1)),
    );
  });

  test('silence is a flat line across the whole width', () => {
    const path = buildWaveformPath(new Array(POINT_COUNT).fill(0), 3900, 500);

    expect(getPeakY(path)).toBe(0);
    expect(parsePoints(path).at(-1).x).toBeGreaterThanOrEqual(3900 / 2);
  });
});

describe('Bursts', () => {
  const layout = {centerX: 195, centerY: 346, radius: 160};

  function describeBurst(beatIndex) {
    const beat = {
      index: beatIndex,
      startProgress: 0,
      strength: 1,
      brightness: 1,
    };
    const clock = {recentBeats: [beat], progress: 0.5, intensity: 1, motion: 1};
    return JSON.stringify(
      createRange(CLUSTER_COUNT).map(index =>
        getClusterStyle(clock, index, layout),
      ),
    );
  }

  test('no two of 500 bursts are alike', () => {
    expect(new Set(createRange(500).map(describeBurst)).size).toBe(500);
  });
});

describe('Disco', () => {
  test('each colour of the palette has visible facets', () => {
    const paths = buildFacetPaths(0, 700);

    expect(paths.filter(path => path !== '')).toHaveLength(
      MIRROR_COLORS.length,
    );
  });

  test.each([0, 0.1, 2, 1000])(
    'the facets reach the outline of the ball at rotation %d',
    rotation => {
      const points = parsePoints(buildFacetPaths(rotation, 700).join(''));

      const outerRadius = Math.max(...points.map(({x, y}) => Math.hypot(x, y)));
      expect(Math.abs(outerRadius - 700)).toBeLessThan(1);
    },
  );

  test('a reflection turns through the same angle as the ball', () => {
    const wallDistance = 200;
    const getAzimuth = clock =>
      Math.atan(projectColumn(clock, 3, wallDistance).columnX / wallDistance);

    const angle = getAzimuth({progress: 2}) - getAzimuth({progress: 0});

    expect(angle).toBeCloseTo(getRotation({progress: 2}), 6);
  });
});
