import {useAnimatedProps, useAnimatedStyle} from 'react-native-reanimated';
import {Defs} from 'react-native-svg';
import {COLORS} from '../../../../constants/theme';
import {useAnalysisValue} from '../../../../hooks/useAnalysisValue';
import {AnimatedPath, PATH_UNITS_PER_POINT} from '../AnimatedPath';
import {Sprite} from '../Sprite';
import {useLinearGradient} from '../gradients';
import {
  BAR_COUNT,
  buildSpectrumPath,
  createBarPrefixes,
  selectBarLevels,
} from './spectrumShape';
import {useEasedLevels} from './useEasedLevels';

const EASING = {count: BAR_COUNT, riseMs: 20, fallMs: 190};
const BAR_WIDTH_RATIO = 0.62;
const BEAT_LIFT = 0.16;
const STOPS = [
  [0, COLORS.orange, 0.3],
  [0.35, COLORS.orange],
  [0.75, COLORS.pink],
  [1, COLORS.peach],
];

export function Spectrum({clock, isActive, ...frame}) {
  const barPitch = (frame.width * PATH_UNITS_PER_POINT) / BAR_COUNT;
  const barWidth = BAR_WIDTH_RATIO * barPitch;
  const maxHeight = frame.height * PATH_UNITS_PER_POINT - barPitch;
  const barPrefixes = createBarPrefixes(barPitch, maxHeight / 2);
  const gradient = useLinearGradient(STOPS, {
    gradientUnits: 'userSpaceOnUse',
    x1: 0,
    y1: maxHeight / 2,
    x2: 0,
    y2: -maxHeight / 2,
  });

  const targets = useAnalysisValue(selectBarLevels, isActive);
  const levels = useEasedLevels(clock, targets, EASING);
  const animatedProps = useAnimatedProps(() => {
    const lift = 1 - BEAT_LIFT * (1 - clock.get().pulse);
    return {d: buildSpectrumPath(levels.get(), barPrefixes, lift * maxHeight)};
  });
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.sqrt(clock.get().intensity),
  }));

  return (
    <Sprite
      {...frame}
      unitsPerPoint={PATH_UNITS_PER_POINT}
      style={animatedStyle}>
      <Defs>{gradient.definition}</Defs>
      <AnimatedPath
        animatedProps={animatedProps}
        fill="none"
        stroke={gradient.url}
        strokeWidth={barWidth}
        strokeLinecap="round"
      />
    </Sprite>
  );
}
