import {STATUS} from './status';

export const STATUS_LABELS = {
  [STATUS.WARMUP]: 'Listening…',
  [STATUS.LOCKED]: 'Locked',
  [STATUS.UNCERTAIN]: 'Beat unclear',
  [STATUS.SILENT]: 'No sound detected',
  [STATUS.PAUSED]: 'Paused',
  [STATUS.INTERRUPTED]: 'Interrupted',
  [STATUS.DENIED]: 'Microphone access is off',
};
