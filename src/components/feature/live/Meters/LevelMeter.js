import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {COLORS} from '../../../../constants/theme';
import {useAnalysisValue} from '../../../../hooks/useAnalysisValue';
import {
  selectGain,
  selectIsClipping,
  selectIsMeasuring,
} from '../../../../stores/slices/live';
import {styles as barStyles} from '../../../common/ProgressBar/style';
import {MeterCaption} from './MeterCaption';
import {styles} from './style';

const MIN_LEVEL_DBFS = -48;
const TARGET_ZONE_DBFS = [-24, -12];

const selectOutputRms = detectorState => detectorState.outputRms;

function getPositionPercent(levelDbfs) {
  'worklet';
  return 100 * Math.max(0, 1 - levelDbfs / MIN_LEVEL_DBFS);
}

export function LevelMeter({isVisible}) {
  const gainText = `${useSelector(selectGain).toFixed(1)}×`;
  const isClipping = useSelector(selectIsClipping);
  const isMeasuring = useSelector(selectIsMeasuring);
  const outputRms = useAnalysisValue(selectOutputRms, isVisible && isMeasuring);
  const fillStyle = useAnimatedStyle(() => {
    const percent = getPositionPercent(20 * Math.log10(outputRms.get() ?? 0));
    return {transform: [{translateX: `${percent - 100}%`}]};
  });

  return (
    <View
      accessible
      role="img"
      aria-label={`${isClipping ? 'Input too loud' : 'Input level'}, gain ${gainText}`}>
      <MeterCaption
        label={isClipping ? 'Too loud' : 'Input'}
        labelColor={isClipping ? COLORS.redText : COLORS.textMuted}
        value={gainText}
      />
      <View>
        <View testID="level-track" style={barStyles.track}>
          <Animated.View
            testID="level-fill"
            style={[
              barStyles.fill,
              isClipping ? styles.clippingFill : styles.levelFill,
              fillStyle,
            ]}
          />
        </View>
        {TARGET_ZONE_DBFS.map(levelDbfs => (
          <View
            key={levelDbfs}
            testID="level-zone-mark"
            style={[
              styles.zoneMark,
              {left: `${getPositionPercent(levelDbfs)}%`},
            ]}
          />
        ))}
      </View>
    </View>
  );
}
