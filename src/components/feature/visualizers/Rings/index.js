import {COLORS} from '../../../../constants/theme';
import {RECENT_BEAT_COUNT} from '../../../../services/beat/beatClock';
import {BeatGlow} from '../BeatGlow';
import {Outline} from '../Outline';
import {ReadoutBacking} from '../ReadoutBacking';
import {Ring} from '../Ring';
import {createRange} from '../range';
import {RestingRing} from './RestingRing';
import {SpreadingRing} from './SpreadingRing';

const RESTING_RADIUS_RATIOS = [1, 1.3, 1.7];
// Each beat starts a glowing ring on top of a thin one. The first fades before
// its bitmap is enlarged enough to blur, and the second travels on.
const GLOWING_RINGS = {Shape: Ring, slotCount: 3, lifetimeBeats: 2.2};
const THIN_RINGS = {
  Shape: Outline,
  slotCount: RECENT_BEAT_COUNT,
  lifetimeBeats: 4.2,
  strokeWidth: 1,
};
const START_HIGHLIGHT = {
  Shape: Outline,
  slotCount: 1,
  slotIndex: 0,
  lifetimeBeats: 0.6,
  color: COLORS.peach,
};
const GLOWING_STROKE_RATIO = 0.035;

export function Rings({clock, layout}) {
  const {centerX, centerY, radius} = layout;
  const strokeWidth = GLOWING_STROKE_RATIO * radius;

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
      {createRange(THIN_RINGS.slotCount).map(slotIndex => (
        <SpreadingRing
          key={slotIndex}
          {...THIN_RINGS}
          clock={clock}
          layout={layout}
          slotIndex={slotIndex}
          color={slotIndex % 2 === 0 ? COLORS.accent : COLORS.pink}
        />
      ))}
      {createRange(GLOWING_RINGS.slotCount).map(slotIndex => (
        <SpreadingRing
          key={slotIndex}
          {...GLOWING_RINGS}
          clock={clock}
          layout={layout}
          slotIndex={slotIndex}
          strokeWidth={strokeWidth}
        />
      ))}
      <SpreadingRing
        {...START_HIGHLIGHT}
        clock={clock}
        layout={layout}
        strokeWidth={0.6 * strokeWidth}
      />
    </>
  );
}
