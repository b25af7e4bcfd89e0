import {useState} from 'react';
import {useSelector} from 'react-redux';
import {STATUS_LABELS} from '../constants/statusLabels';
import {selectDisplayedBpm, selectStatus} from '../stores/slices/live';
import {formatBpm} from '../utils/bpm';

const MIN_ANNOUNCED_CHANGE_BPM = 2;

/** Returns a text that changes only with the status or a change of 2 BPM or more. */
export function useTempoAnnouncement() {
  const status = useSelector(selectStatus);
  const bpm = useSelector(selectDisplayedBpm);
  const [announced, setAnnounced] = useState({status, bpm});

  if (
    status !== announced.status ||
    Math.abs(bpm - announced.bpm) >= MIN_ANNOUNCED_CHANGE_BPM
  ) {
    setAnnounced({status, bpm});
  }

  const statusText = STATUS_LABELS[announced.status];
  return announced.bpm === null
    ? statusText
    : `${statusText}, ${formatBpm(announced.bpm)} BPM`;
}
