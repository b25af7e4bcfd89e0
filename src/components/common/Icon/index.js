import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {COLORS} from '../../../constants/theme';

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({name, size = 22, color = COLORS.text}) {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
}
