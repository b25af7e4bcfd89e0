import Animated from 'react-native-reanimated';
import {styles} from './style';

/**
 * A circle around the readout, drawn as a view's border: it needs no bitmap and
 * stays sharp at any scale.
 */
export function Outline({layout, radiusRatio = 1, color, strokeWidth, style}) {
  const outerRadius = radiusRatio * layout.radius + strokeWidth / 2;
  const shape = {
    left: layout.centerX - outerRadius,
    top: layout.centerY - outerRadius,
    width: 2 * outerRadius,
    height: 2 * outerRadius,
    borderRadius: outerRadius,
    borderWidth: strokeWidth,
    borderColor: color,
  };

  return <Animated.View style={[styles.outline, shape, style]} />;
}
