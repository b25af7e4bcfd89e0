export const ROUTE_NAMES = {
  PRIMER: 'Primer',
  LIVE: 'Live',
  SAVE_READING: 'SaveReading',
  READINGS: 'Readings',
  READING_DETAIL: 'ReadingDetail',
  SETTINGS: 'Settings',
};
