export const LOAD_STATUS = {
  LOADING: 'loading',
  READY: 'ready',
  FAILED: 'failed',
};
