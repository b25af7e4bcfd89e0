import {View} from 'react-native';
import {COLORS, GRADIENTS} from '../../../../constants/theme';
import {VISUALIZERS} from '../../../../constants/visualizers';
import {GradientFill} from '../../../common/GradientFill';
import {Icon} from '../../../common/Icon';
import {RadioGroup} from '../../../common/RadioGroup';
import {Text} from '../../../common/Text';
import {styles} from './style';

// Five labels must fit side by side on a 320-point screen.
const MAX_LABEL_FONT_SCALE = 1.35;

const OPTIONS = VISUALIZERS.map(({id, label, icon}) => ({
  value: id,
  label,
  icon,
}));

function renderOption({label, icon}, isSelected) {
  return (
    <View style={styles.option}>
      <View style={styles.circle}>
        {isSelected && (
          <GradientFill colors={GRADIENTS.highlight} direction="vertical" />
        )}
        <Icon
          name={icon}
          size={24}
          color={isSelected ? COLORS.textOnAccent : COLORS.textMuted}
        />
      </View>
      <Text
        variant="caption"
        color={isSelected ? COLORS.peach : COLORS.textMuted}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function VisualizerPicker(props) {
  return (
    <RadioGroup {...props} options={OPTIONS} renderOption={renderOption} />
  );
}
