import {Text as NativeText} from 'react-native';
import {COLORS, MAX_FONT_SCALE} from '../../../constants/theme';
import {styles} from './style';

export function Text({variant = 'body', color = COLORS.text, style, ...props}) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], {color}, style]}
      {...props}
    />
  );
}
