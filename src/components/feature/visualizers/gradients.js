import {useId} from 'react';
import {LinearGradient, RadialGradient, Stop} from 'react-native-svg';

function useGradient(Gradient, stops, geometry) {
  const id = useId();
  return {
    url: `url(#${id})`,
    definition: (
      <Gradient id={id} {...geometry}>
        {stops.map(([offset, color, opacity = 1]) => (
          <Stop
            key={offset}
            offset={offset}
            stopColor={color}
            stopOpacity={opacity}
          />
        ))}
      </Gradient>
    ),
  };
}

// Both hooks take stops as [offset, color, opacity] and return the `definition`
// to put in <Defs> and the `url` to use as a fill or stroke.
export const useLinearGradient = (stops, geometry) =>
  useGradient(LinearGradient, stops, geometry);

export const useRadialGradient = (stops, geometry) =>
  useGradient(RadialGradient, stops, geometry);

/** Returns the stops of a soft light that is opaque at its centre. */
export const getGlowStops = color => [
  [0, color, 1],
  [0.2, color, 0.85],
  [0.4, color, 0.52],
  [0.6, color, 0.22],
  [0.8, color, 0.06],
  [1, color, 0],
];
