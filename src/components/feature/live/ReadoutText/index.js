import {Text} from '../../../common/Text';
import {styles as textStyles} from '../../../common/Text/style';

// The radius on a 390-point screen, where the text variants apply unchanged.
const REFERENCE_RADIUS = 160;
const MAX_FONT_SCALE = 1.25;

/** Small text inside the readout's circle. It grows with `radius` and never leaves it. */
export function ReadoutText({radius, variant, style, ...props}) {
  const radiusRatio = radius / REFERENCE_RADIUS;
  const sizeRatio = Math.max(1, radiusRatio);
  const {fontSize, lineHeight} = textStyles[variant];
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={Math.max(
        1,
        MAX_FONT_SCALE * Math.min(1, radiusRatio),
      )}
      style={[
        {fontSize: fontSize * sizeRatio, lineHeight: lineHeight * sizeRatio},
        style,
      ]}
      {...props}
    />
  );
}
