export const FIRST_ESTIMATE_MS = 6000;
