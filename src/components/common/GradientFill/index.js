import {useDevice} from '../../../context/DeviceContext';
import {styles} from './style';

const DIRECTIONS = {
  horizontal: {start: {x: 0, y: 0.5}, end: {x: 1, y: 0.5}},
  vertical: {start: {x: 0.5, y: 0}, end: {x: 0.5, y: 1}},
  diagonal: {start: {x: 0, y: 0}, end: {x: 1, y: 1}},
  fromTopRight: {start: {x: 0.9, y: 0}, end: {x: 0.55, y: 0.5}},
};

/** Fills its parent, which clips it with `overflow: 'hidden'`. */
export function GradientFill({colors, locations, direction = 'diagonal'}) {
  const {Gradient} = useDevice();
  return (
    <Gradient
      colors={colors}
      locations={locations}
      style={styles.fill}
      {...DIRECTIONS[direction]}
    />
  );
}
