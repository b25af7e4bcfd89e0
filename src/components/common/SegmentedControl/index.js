import {Pressable, View} from 'react-native';
import {COLORS} from '../../../constants/theme';
import {Text} from '../Text';
import {styles} from './style';

// Three segments must fit side by side on a 320-point screen.
const MAX_LABEL_FONT_SCALE = 1.5;

/** `options` is an array of {value, label}. */
export function SegmentedControl({label, options, value, onChange}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({pressed}) => [
              styles.segment,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}>
            <Text
              variant="smallStrong"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              color={isSelected ? COLORS.textOnAccent : COLORS.textMuted}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
