import {COLORS} from '../../../constants/theme';
import {formatBpm} from '../../../utils/bpm';
import {Text} from '../Text';

/** The large tempo figure. Its container sizes it, not the system font scale. */
export function BpmNumber({bpm, fontSize}) {
  const [integerDigits, fractionDigit] = formatBpm(bpm).split('.');
  return (
    <Text
      variant="display"
      allowFontScaling={false}
      testID="bpm-number"
      style={{fontSize, letterSpacing: -0.03 * fontSize}}>
      {integerDigits}
      <Text
        variant="display"
        color={COLORS.peach}
        allowFontScaling={false}
        style={{fontSize: fontSize / 2, letterSpacing: -0.01 * fontSize}}>
        .{fractionDigit}
      </Text>
    </Text>
  );
}
