import {useState} from 'react';
import {TextInput} from 'react-native';
import {COLORS, MAX_FONT_SCALE} from '../../../constants/theme';
import {styles} from './style';

export function Input({label, onFocus, style, ...props}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={COLORS.textMuted}
      selectionColor={COLORS.textSelection}
      cursorColor={COLORS.accent}
      selectionHandleColor={COLORS.accent}
      onFocus={() => {
        setIsFocused(true);
        onFocus?.();
      }}
      onBlur={() => setIsFocused(false)}
      style={[styles.input, isFocused && styles.focused, style]}
      {...props}
    />
  );
}
