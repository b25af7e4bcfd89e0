import './fakes';

import {render, screen} from '@testing-library/react-native';
import {Platform, processColor} from 'react-native';

import {GRADIENTS} from '../../src/constants/theme';
import {device} from '../../src/device';

test("passes the gradient to the native view in the platform's format", () => {
  render(
    <device.Gradient
      colors={GRADIENTS.primary}
      locations={[0.2, 1]}
      start={{x: 0, y: 0.5}}
      end={{x: 1, y: 0.5}}
    />,
  );

  expect(screen.UNSAFE_getByType('BVLinearGradient').props).toMatchObject({
    colors: GRADIENTS.primary.map(processColor),
    locations: [0.2, 1],
    ...Platform.select({
      ios: {startPoint: {x: 0, y: 0.5}, endPoint: {x: 1, y: 0.5}},
      android: {startPoint: [0, 0.5], endPoint: [1, 0.5]},
    }),
  });
});
