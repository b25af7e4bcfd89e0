import {COLORS, GRADIENTS} from '../constants/theme';

const CONFIDENCE_LEVELS = [
  {minPercent: 70, text: COLORS.greenText, gradient: GRADIENTS.green},
  {minPercent: 40, text: COLORS.amber, gradient: GRADIENTS.amber},
  {minPercent: 0, text: COLORS.redText, gradient: GRADIENTS.red},
];

// Rounds down, so that 0.497 ("Beat unclear") never reads as the 50% threshold.
// The epsilon keeps 0.29 * 100 = 28.999… at 29.
const getConfidencePercent = confidence => Math.floor(confidence * 100 + 1e-9);

export const formatConfidence = confidence =>
  `${getConfidencePercent(confidence)}%`;

export const getConfidenceColors = confidence =>
  CONFIDENCE_LEVELS.find(
    ({minPercent}) => getConfidencePercent(confidence) >= minPercent,
  );
