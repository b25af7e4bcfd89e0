export const STATUS = {
  WARMUP: 'warmup',
  LOCKED: 'locked',
  UNCERTAIN: 'uncertain',
  SILENT: 'silent',
  PAUSED: 'paused',
  INTERRUPTED: 'interrupted',
  DENIED: 'denied',
};
