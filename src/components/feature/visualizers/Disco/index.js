import {View} from 'react-native';
import {clamp} from 'react-native-reanimated';
import {COLORS, SPACING} from '../../../../constants/theme';
import {BeatGlow} from '../BeatGlow';
import {ReadoutBacking} from '../ReadoutBacking';
import {createRange} from '../range';
import {getReadoutBounds} from '../readoutBounds';
import {Ball} from './Ball';
import {Beam} from './Beam';
import {GLINT_COUNT, Glint} from './Glint';
import {ReflectionColumn} from './ReflectionColumn';
import {createColumns} from './reflectionGeometry';
import {styles} from './style';

const MIN_BALL_RADIUS = 32;
const MAX_BALL_RATIO = 0.45;
const BEAM_TARGETS = [
  {columnIndex: 0, spotIndex: 7},
  {columnIndex: 2, spotIndex: 3},
  {columnIndex: 3, spotIndex: 0},
  {columnIndex: 4, spotIndex: 6},
  {columnIndex: 6, spotIndex: 3},
];

/** The ball hangs above the readout; on a short screen it rises into the header. */
function getBallGeometry(layout) {
  const bottom = getReadoutBounds(layout).top - SPACING.sm;
  const availableRadius = (bottom - layout.top + SPACING.lg) / 2;
  const radius = clamp(
    availableRadius,
    MIN_BALL_RADIUS,
    MAX_BALL_RATIO * layout.radius,
  );
  return {
    x: layout.centerX,
    y: bottom - Math.max(radius, availableRadius),
    radius,
  };
}

export function Disco({clock, layout}) {
  const ball = getBallGeometry(layout);
  const columns = createColumns(layout, ball);

  return (
    <>
      <BeatGlow
        clock={clock}
        color={COLORS.pink}
        baseOpacity={0.13}
        flashOpacity={0.07}
        x={ball.x}
        y={ball.y}
        radiusX={layout.width}
        radiusY={layout.bottom}
      />
      <BeatGlow
        clock={clock}
        color={COLORS.orange}
        baseOpacity={0.3}
        flashOpacity={0.3}
        x={ball.x}
        y={ball.y}
        radiusX={2.6 * ball.radius}
        radiusY={2.6 * ball.radius}
      />
      {BEAM_TARGETS.map(({columnIndex, spotIndex}) => (
        <Beam
          key={columnIndex}
          clock={clock}
          ball={ball}
          column={columns[columnIndex]}
          spotIndex={spotIndex}
        />
      ))}
      {columns.map(column => (
        <ReflectionColumn
          key={column.index}
          clock={clock}
          ball={ball}
          column={column}
        />
      ))}
      <ReadoutBacking layout={layout} />
      <View
        style={[styles.cord, {left: ball.x, height: ball.y - ball.radius}]}
      />
      <Ball clock={clock} ball={ball} />
      {createRange(GLINT_COUNT).map(glintIndex => (
        <Glint
          key={glintIndex}
          clock={clock}
          ball={ball}
          glintIndex={glintIndex}
        />
      ))}
    </>
  );
}
