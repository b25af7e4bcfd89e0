import {useState} from 'react';
import {View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import {COLORS} from '../../../../constants/theme';
import {Icon} from '../../../common/Icon';
import {styles} from './style';

// In view-box units; the outer rings extend past the container.
const VIEW_BOX_SIZE = 520;
const FITTED_SIZE = 390;
const RINGS = [
  {radius: 94, strokeWidth: 14, opacity: 0.14},
  {radius: 94, strokeWidth: 4, opacity: 1},
  {radius: 123, strokeWidth: 2.5, opacity: 0.68},
  {radius: 161, strokeWidth: 2, opacity: 0.34},
  {radius: 207, strokeWidth: 2, opacity: 0.16},
  {radius: 258, strokeWidth: 2, opacity: 0.07},
];

export function PrimerIllustration() {
  const [scale, setScale] = useState(1);

  function handleLayout({nativeEvent: {layout}}) {
    setScale(Math.min(layout.width, layout.height) / FITTED_SIZE);
  }

  return (
    <View aria-hidden style={styles.container} onLayout={handleLayout}>
      <View style={styles.rings}>
        <Svg
          width={VIEW_BOX_SIZE * scale}
          height={VIEW_BOX_SIZE * scale}
          viewBox="-260 -260 520 520">
          <Defs>
            <LinearGradient id="primerRing" x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0.15" stopColor={COLORS.orange} />
              <Stop offset="0.85" stopColor={COLORS.pink} />
            </LinearGradient>
            <RadialGradient id="primerGlow">
              <Stop offset="0.1" stopColor={COLORS.pink} stopOpacity={0} />
              <Stop offset="0.36" stopColor={COLORS.pink} stopOpacity={0.14} />
              <Stop offset="1" stopColor={COLORS.pink} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle r={210} fill="url(#primerGlow)" />
          {RINGS.map(({radius, strokeWidth, opacity}, index) => (
            <Circle
              key={index}
              r={radius}
              fill="none"
              stroke="url(#primerRing)"
              strokeWidth={strokeWidth}
              opacity={opacity}
            />
          ))}
        </Svg>
      </View>
      <Icon name="microphone" size={72 * scale} color={COLORS.peach} />
    </View>
  );
}
