import {createAsyncThunk} from '@reduxjs/toolkit';

const PAGE_SIZE = 100;

/**
 * Loads the page after `cursor`, or the first page without one.
 * Argument: {searchText, sortOrder, cursor?}.
 */
export const loadReadings = createAsyncThunk(
  'readings/load',
  async (query, {extra}) => {
    const items = await extra.storage.findReadings({
      ...query,
      limit: PAGE_SIZE,
    });
    // A partial page is the last page.
    return {items, nextCursor: items[PAGE_SIZE - 1] ?? null};
  },
);

export const loadNextPage = () => async (dispatch, getState) => {
  const {query, nextCursor, activeRequestId} = getState().readings;
  if (nextCursor !== null && activeRequestId === null) {
    await dispatch(loadReadings({...query, cursor: nextCursor}));
  }
};

export const insertReading = createAsyncThunk(
  'readings/insert',
  (reading, {extra}) => extra.storage.insertReading(reading),
);

export const updateReading = createAsyncThunk(
  'readings/update',
  async (reading, {extra}) => {
    const updatedReading = {...reading, updatedAt: new Date().toISOString()};
    await extra.storage.updateReading(updatedReading);
    return updatedReading;
  },
);

export const deleteReading = createAsyncThunk(
  'readings/delete',
  (id, {extra}) => extra.storage.deleteReading(id),
);

export const deleteAllReadings = createAsyncThunk(
  'readings/deleteAll',
  (_, {extra}) => extra.storage.deleteAllReadings(),
);
