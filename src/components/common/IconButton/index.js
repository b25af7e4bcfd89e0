import {Pressable} from 'react-native';
import {Icon} from '../Icon';
import {styles} from './style';

export function IconButton({label, icon, onPress}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({pressed}) => [styles.button, pressed && styles.pressed]}>
      <Icon name={icon} />
    </Pressable>
  );
}
