import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';
import {styles} from './style';

/**
 * An SVG centred on (x, y), with the origin of its coordinates at that centre.
 * Animating `style` moves the rasterized image without redrawing it.
 */
export function Sprite({
  x,
  y,
  width,
  height,
  unitsPerPoint = 1,
  style,
  children,
}) {
  // react-native-svg truncates fractional sizes.
  const size = {width: Math.ceil(width), height: Math.ceil(height)};
  const position = {left: x - size.width / 2, top: y - size.height / 2};
  const viewBox = [-size.width / 2, -size.height / 2, size.width, size.height]
    .map(points => points * unitsPerPoint)
    .join(' ');

  return (
    <Animated.View style={[styles.sprite, position, size, style]}>
      <Svg {...size} viewBox={viewBox}>
        {children}
      </Svg>
    </Animated.View>
  );
}
