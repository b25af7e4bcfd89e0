import {Text as NativeText} from 'react-native';
import {COLORS} from '../../../constants/theme';
import {styles} from './style';

const MAX_FONT_SCALE = 2;

export function Text({variant = 'body', color = COLORS.text, style, ...props}) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], {color}, style]}
      {...props}
    />
  );
}
