import {View} from 'react-native';
import {COLORS} from '../../../constants/theme';
import {RadioGroup} from '../RadioGroup';
import {Text} from '../Text';
import {styles} from './style';

// Three segments must fit side by side on a 320-point screen.
const MAX_LABEL_FONT_SCALE = 1.5;

function renderSegment({label}, isSelected) {
  return (
    <View style={[styles.segment, isSelected && styles.selected]}>
      <Text
        variant="smallStrong"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        color={isSelected ? COLORS.textOnAccent : COLORS.textMuted}>
        {label}
      </Text>
    </View>
  );
}

export function SegmentedControl(props) {
  return (
    <RadioGroup {...props} renderOption={renderSegment} style={styles.track} />
  );
}
