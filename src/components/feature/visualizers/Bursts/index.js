import {COLORS} from '../../../../constants/theme';
import {BeatGlow} from '../BeatGlow';
import {ReadoutBacking} from '../ReadoutBacking';
import {createRange} from '../range';
import {Embers} from './Embers';
import {SparkCluster} from './SparkCluster';
import {CLUSTER_COUNT} from './clusterMotion';

export function Bursts({clock, layout}) {
  const {centerX, centerY, radius} = layout;

  return (
    <>
      <BeatGlow
        clock={clock}
        color={COLORS.pink}
        baseOpacity={0.14}
        flashOpacity={0.1}
        x={centerX}
        y={centerY}
        radiusX={2.3 * radius}
        radiusY={2.7 * radius}
      />
      <BeatGlow
        clock={clock}
        color={COLORS.orange}
        baseOpacity={0.02}
        flashOpacity={0.55}
        x={centerX}
        y={centerY}
        radiusX={1.9 * radius}
        radiusY={2 * radius}
      />
      <Embers clock={clock} layout={layout} />
      {createRange(CLUSTER_COUNT).map(clusterIndex => (
        <SparkCluster
          key={clusterIndex}
          clock={clock}
          layout={layout}
          clusterIndex={clusterIndex}
        />
      ))}
      <ReadoutBacking layout={layout} />
    </>
  );
}
