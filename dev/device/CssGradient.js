import {View} from 'react-native';

/** Draws react-native-linear-gradient's props with a CSS gradient. */
export function CssGradient({colors, locations, start, end, style}) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const lengthFraction = Math.max(Math.abs(deltaX), Math.abs(deltaY));
  const stops = colors.map((color, index) => {
    const location = locations?.[index] ?? index / (colors.length - 1);
    return `${color} ${100 * location * lengthFraction}%`;
  });
  const angleRadians = Math.atan2(deltaX, -deltaY);
  const backgroundImage = `linear-gradient(${angleRadians}rad, ${stops.join(', ')})`;
  return <View style={[style, {backgroundImage}]} />;
}
