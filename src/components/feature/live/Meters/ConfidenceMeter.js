import {useSelector} from 'react-redux';
import {selectConfidence} from '../../../../stores/slices/live';
import {
  formatConfidence,
  getConfidenceColors,
} from '../../../../utils/confidence';
import {ProgressBar} from '../../../common/ProgressBar';
import {MeterCaption} from './MeterCaption';

export function ConfidenceMeter() {
  const confidence = useSelector(selectConfidence);
  const hasEstimate = confidence !== null;
  return (
    <>
      <MeterCaption
        label="Confidence"
        value={hasEstimate ? formatConfidence(confidence) : '–'}
      />
      <ProgressBar
        label="Confidence"
        fraction={confidence ?? 0}
        valueText={hasEstimate ? formatConfidence(confidence) : 'No estimate'}
        colors={getConfidenceColors(confidence ?? 0).gradient}
      />
    </>
  );
}
