import {View} from 'react-native';
import {GRADIENTS} from '../../../constants/theme';
import {GradientFill} from '../GradientFill';
import {styles} from './style';

export function Card({children, style, ...props}) {
  return (
    <View style={[styles.card, style]} {...props}>
      <GradientFill colors={GRADIENTS.card} />
      {children}
    </View>
  );
}
