import {useAnimatedStyle} from 'react-native-reanimated';
import {Circle, Defs, Path} from 'react-native-svg';
import {COLORS} from '../../../../constants/theme';
import {Sprite} from '../Sprite';
import {useRadialGradient} from '../gradients';
import {getRandomBetween} from '../random';
import {getClusterStyle} from './clusterMotion';
import {CLUSTER_SIZE, createSparks} from './sparkShapes';

const STREAK_COLORS = [COLORS.orange, COLORS.pink, COLORS.accent];
const HEAD_STOPS = [
  [0.1, COLORS.text],
  [0.24, COLORS.peach],
  [0.36, COLORS.accent, 0.55],
  [0.6, COLORS.orange, 0.2],
  [1, COLORS.orange, 0],
];

export function SparkCluster({clock, layout, clusterIndex}) {
  const {centerX, centerY} = layout;
  const [brightSpark, ...otherSparks] = createSparks(clusterIndex);
  const headGradient = useRadialGradient(HEAD_STOPS);
  const animatedStyle = useAnimatedStyle(() =>
    getClusterStyle(clock.get(), clusterIndex, layout),
  );

  return (
    <Sprite x={centerX} y={centerY} {...CLUSTER_SIZE} style={animatedStyle}>
      <Defs>{headGradient.definition}</Defs>
      <Path
        d={otherSparks.map(spark => spark.path).join('')}
        fill={STREAK_COLORS[clusterIndex % STREAK_COLORS.length]}
      />
      <Path d={brightSpark.path} fill={COLORS.peach} fillOpacity={0.8} />
      <Circle
        cx={brightSpark.x}
        cy={brightSpark.y}
        r={getRandomBetween(7, 14, clusterIndex, 14)}
        fill={headGradient.url}
      />
    </Sprite>
  );
}
