import {
  formatConfidence,
  getConfidenceColors,
} from '../../../../utils/confidence';
import {Text} from '../../../common/Text';

export function ConfidenceText({confidence}) {
  return (
    <Text variant="caption" color={getConfidenceColors(confidence).text}>
      {formatConfidence(confidence)} confidence
    </Text>
  );
}
