import {Pressable, View} from 'react-native';
import {COLORS, GRADIENTS} from '../../../../constants/theme';
import {VISUALIZERS} from '../../../../constants/visualizers';
import {GradientFill} from '../../../common/GradientFill';
import {Icon} from '../../../common/Icon';
import {Text} from '../../../common/Text';
import {styles} from './style';

// Five labels must fit side by side on a 320-point screen.
const MAX_LABEL_FONT_SCALE = 1.35;

export function VisualizerPicker({label, value, onChange}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {VISUALIZERS.map(visualizer => {
        const isSelected = visualizer.id === value;
        return (
          <Pressable
            key={visualizer.id}
            role="radio"
            aria-label={visualizer.label}
            aria-checked={isSelected}
            onPress={() => onChange(visualizer.id)}
            style={({pressed}) => [styles.option, pressed && styles.pressed]}>
            <View style={styles.circle}>
              {isSelected && (
                <GradientFill
                  colors={GRADIENTS.highlight}
                  direction="vertical"
                />
              )}
              <Icon
                name={visualizer.icon}
                size={24}
                color={isSelected ? COLORS.textOnAccent : COLORS.textMuted}
              />
            </View>
            <Text
              variant="caption"
              color={isSelected ? COLORS.peach : COLORS.textMuted}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={styles.label}>
              {visualizer.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
