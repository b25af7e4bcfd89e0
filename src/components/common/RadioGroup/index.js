import {Pressable, View} from 'react-native';
import {styles} from './style';

/** A row of `options`, each {value, label}, drawn by `renderOption(option, isSelected)`. */
export function RadioGroup({
  label,
  options,
  value,
  onChange,
  renderOption,
  style,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, style]}>
      {options.map(option => (
        <Pressable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={({pressed}) => [styles.option, pressed && styles.pressed]}>
          {renderOption(option, option.value === value)}
        </Pressable>
      ))}
    </View>
  );
}
