import {PixelRatio, View} from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';
import {styles} from './style';

// On a 3× screen this more than halves the pixels to rasterize and upload.
const MAX_PIXEL_RATIO = 2;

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
  const frame = {left: x - width / 2, top: y - height / 2, width, height};
  const viewBox = [-width / 2, -height / 2, width, height]
    .map(points => points * unitsPerPoint)
    .join(' ');
  const resolution = Math.min(1, MAX_PIXEL_RATIO / PixelRatio.get());
  // react-native-svg truncates fractional sizes.
  const svgWidth = Math.ceil(resolution * width);
  const svgHeight = Math.ceil(resolution * height);
  const transform = [{scaleX: width / svgWidth}, {scaleY: height / svgHeight}];

  return (
    <Animated.View style={[styles.sprite, frame, style]}>
      <View style={{transform}}>
        <Svg
          width={svgWidth}
          height={svgHeight}
          viewBox={viewBox}
          preserveAspectRatio="none">
          {children}
        </Svg>
      </View>
    </Animated.View>
  );
}
