import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {STATUS} from '../../../../constants/status';
import {useBeatClock} from '../../../../hooks/useBeatClock';
import {useHapticTick} from '../../../../hooks/useHapticTick';
import {useSurfaceKey} from '../../../../hooks/useSurfaceKey';
import {selectStatus} from '../../../../stores/slices/live';
import {selectSettings} from '../../../../stores/slices/settings';
import {Bursts} from '../Bursts';
import {Disco} from '../Disco';
import {Pulse} from '../Pulse';
import {Rings} from '../Rings';
import {Wave} from '../Wave';
import {styles} from './style';

const SCENES = {
  normal: Wave,
  pulse: Pulse,
  ripple: Rings,
  particles: Bursts,
  mirrorball: Disco,
};

// The visualizers rest in every status that is not listed.
const ACTIVE_INTENSITIES = {
  [STATUS.WARMUP]: 0.7,
  [STATUS.LOCKED]: 1,
  [STATUS.UNCERTAIN]: 0.45,
};
const REST_INTENSITY = 0.35;

const selectIsHapticEnabled = state => selectSettings(state).hapticBeat;

export const Visualizer = memo(function VisualizerSurface({
  id,
  layout,
  isVisible,
}) {
  const status = useSelector(selectStatus);
  const isHapticEnabled = useSelector(selectIsHapticEnabled);
  const surfaceKey = useSurfaceKey();
  const isActive = isVisible && status in ACTIVE_INTENSITIES;
  const intensity = isActive ? ACTIVE_INTENSITIES[status] : REST_INTENSITY;
  const clock = useBeatClock({isActive, intensity});
  useHapticTick(
    clock,
    isHapticEnabled && isVisible && status === STATUS.LOCKED,
  );
  const Scene = SCENES[id];

  return (
    <View
      key={surfaceKey}
      testID={`visualizer-${id}`}
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.surface]}>
      <Scene clock={clock} layout={layout} isActive={isActive} />
    </View>
  );
});
