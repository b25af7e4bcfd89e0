import {useSelector} from 'react-redux';
import {selectDisplayedBpm, selectStatus} from '../../../../stores/slices/live';
import {StatusMessage} from '../StatusMessage';
import {TempoDisplay} from '../TempoDisplay';

/** The centre of the Live screen. It fits inside a circle of `radius`. */
export function Readout({radius}) {
  const status = useSelector(selectStatus);
  const bpm = useSelector(selectDisplayedBpm);
  return bpm === null ? (
    <StatusMessage status={status} radius={radius} />
  ) : (
    <TempoDisplay status={status} bpm={bpm} radius={radius} />
  );
}
