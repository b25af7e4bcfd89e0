import {View, useWindowDimensions} from 'react-native';
import {ConfidenceMeter} from './ConfidenceMeter';
import {LevelMeter} from './LevelMeter';
import {styles} from './style';

// The widths of the longest captions at a font scale of 1. Larger text wraps.
const CONFIDENCE_MIN_WIDTH = 120;
const LEVEL_MIN_WIDTH = 100;

export function Meters({isVisible}) {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View
        style={[
          styles.confidence,
          {flexBasis: CONFIDENCE_MIN_WIDTH * fontScale},
        ]}>
        <ConfidenceMeter />
      </View>
      <View style={[styles.level, {flexBasis: LEVEL_MIN_WIDTH * fontScale}]}>
        <LevelMeter isVisible={isVisible} />
      </View>
    </View>
  );
}
