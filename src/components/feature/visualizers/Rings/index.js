import {COLORS} from '../../../../constants/theme';
import {RECENT_BEAT_COUNT} from '../../../../services/beat/beatClock';
import {BeatGlow} from '../BeatGlow';
import {ReadoutBacking} from '../ReadoutBacking';
import {createRange} from '../range';
import {RestingRing} from './RestingRing';
import {SpreadingRing} from './SpreadingRing';

const RESTING_RADIUS_RATIOS = [1, 1.3, 1.7];

export function Rings({clock, layout}) {
  const {centerX, centerY, radius} = layout;

  return (
    <>
      <BeatGlow
        clock={clock}
        color={COLORS.pink}
        baseOpacity={0.18}
        flashOpacity={0.24}
        x={centerX}
        y={centerY}
        radiusX={2.3 * radius}
        radiusY={2.3 * radius}
      />
      <ReadoutBacking layout={layout} />
      {RESTING_RADIUS_RATIOS.map(radiusRatio => (
        <RestingRing
          key={radiusRatio}
          clock={clock}
          layout={layout}
          radiusRatio={radiusRatio}
        />
      ))}
      {createRange(RECENT_BEAT_COUNT).map(slotIndex => (
        <SpreadingRing
          key={slotIndex}
          clock={clock}
          layout={layout}
          slotIndex={slotIndex}
        />
      ))}
    </>
  );
}
