import {useAnimatedProps, useAnimatedStyle} from 'react-native-reanimated';
import {Defs, Path} from 'react-native-svg';
import {COLORS} from '../../../../constants/theme';
import {useAnalysisValue} from '../../../../hooks/useAnalysisValue';
import {AnimatedPath, PATH_UNITS_PER_POINT} from '../AnimatedPath';
import {Sprite} from '../Sprite';
import {useLinearGradient} from '../gradients';
import {
  BAR_COUNT,
  buildFullBarsPath,
  buildMaskPath,
  createBarGeometry,
  selectBarLevels,
} from './spectrumShape';
import {useEasedLevels} from './useEasedLevels';

const EASING = {count: BAR_COUNT, riseMs: 20, fallMs: 190};
const BEAT_LIFT = 0.16;
const STOPS = [
  [0, COLORS.orange, 0.3],
  [0.35, COLORS.orange],
  [0.75, COLORS.pink],
  [1, COLORS.peach],
];

/**
 * The gradient bars are drawn once at full height, and each frame redraws only a
 * mask above them: one solid shape is far cheaper to rasterize.
 */
export function Spectrum({clock, isActive, ...frame}) {
  const geometry = createBarGeometry(
    frame.width * PATH_UNITS_PER_POINT,
    frame.height * PATH_UNITS_PER_POINT,
  );
  const gradient = useLinearGradient(STOPS, {
    gradientUnits: 'userSpaceOnUse',
    x1: 0,
    y1: geometry.bottom,
    x2: 0,
    y2: -geometry.bottom,
  });

  const targets = useAnalysisValue(selectBarLevels, isActive);
  const levels = useEasedLevels(clock, targets, EASING);
  const animatedProps = useAnimatedProps(() => {
    const scale = 1 - BEAT_LIFT * (1 - clock.get().pulse);
    return {d: buildMaskPath(levels.get(), scale, geometry)};
  });
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.sqrt(clock.get().intensity),
  }));

  return (
    <>
      <Sprite
        {...frame}
        unitsPerPoint={PATH_UNITS_PER_POINT}
        style={animatedStyle}>
        <Defs>{gradient.definition}</Defs>
        <Path d={buildFullBarsPath(geometry)} fill={gradient.url} />
      </Sprite>
      <Sprite {...frame} unitsPerPoint={PATH_UNITS_PER_POINT}>
        <AnimatedPath animatedProps={animatedProps} fill={COLORS.background} />
      </Sprite>
    </>
  );
}
