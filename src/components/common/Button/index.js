import {Pressable} from 'react-native';
import {COLORS, GRADIENTS} from '../../../constants/theme';
import {GradientFill} from '../GradientFill';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {styles} from './style';

const LABEL_COLORS = {
  primary: COLORS.textOnAccent,
  secondary: COLORS.text,
  danger: COLORS.redText,
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isDisabled = false,
  onPress,
  style,
}) {
  const color = LABEL_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({pressed}) => [
        styles.button,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}>
      {variant === 'primary' && <GradientFill colors={GRADIENTS.primary} />}
      {icon && <Icon name={icon} color={color} />}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}
