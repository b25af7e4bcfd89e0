import {useController} from 'react-hook-form';
import {AccessibilityInfo, View} from 'react-native';
import {COLORS} from '../../../constants/theme';
import {
  countCodePoints,
  limitInsertion,
  sanitizeText,
} from '../../../utils/textInput';
import {Input} from '../Input';
import {Text} from '../Text';
import {styles} from './style';

/**
 * A react-hook-form text field with a counter. `maxLength` counts code points;
 * TextInput's own limit counts UTF-16 units and would count an emoji twice.
 */
export function Field({
  control,
  name,
  label,
  caption = label,
  maxLength,
  multiline = false,
  onLayout,
  ...inputProps
}) {
  const {field} = useController({control, name});
  const length = countCodePoints(field.value);

  function handleChangeText(text) {
    const sanitizedText = sanitizeText(text, multiline);
    const limitedText = limitInsertion(field.value, sanitizedText, maxLength);
    if (limitedText !== sanitizedText) {
      AccessibilityInfo.announceForAccessibility(
        `${label} is limited to ${maxLength} characters`,
      );
    }
    field.onChange(limitedText);
  }

  return (
    <View style={styles.field} onLayout={onLayout}>
      <View style={styles.captionRow}>
        <Text
          aria-hidden
          variant="caption"
          color={COLORS.textMuted}
          style={styles.caption}>
          {caption}
        </Text>
        <Text
          variant="caption"
          color={length < maxLength ? COLORS.textMuted : COLORS.amber}
          style={styles.counter}>
          {length} / {maxLength}
        </Text>
      </View>
      <Input
        label={label}
        value={field.value}
        multiline={multiline}
        onChangeText={handleChangeText}
        style={multiline && styles.multiline}
        {...inputProps}
      />
    </View>
  );
}
