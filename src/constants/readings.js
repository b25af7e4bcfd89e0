// Lengths are in Unicode code points.
export const MAX_LABEL_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;

export const SORT_ORDERS = {DATE: 'date', BPM: 'bpm'};

export const DEFAULT_READINGS_QUERY = {
  searchText: '',
  sortOrder: SORT_ORDERS.DATE,
};

export const UNDO_TIMEOUT_MS = 5000;
