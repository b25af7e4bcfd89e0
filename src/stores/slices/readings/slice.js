import {createSlice, original} from '@reduxjs/toolkit';
import {LOAD_STATUS} from '../../../constants/loadStatus';
import {DEFAULT_READINGS_QUERY} from '../../../constants/readings';
import {foldText} from '../../../utils/foldText';
import {
  deleteAllReadings,
  deleteReading,
  loadReadings,
  updateReading,
} from './thunks';

const UNLOADED_LIST = {
  loadStatus: LOAD_STATUS.LOADING,
  errorCode: null,
  // `items` holds the pages of `query` that are loaded so far.
  query: DEFAULT_READINGS_QUERY,
  items: [],
  nextCursor: null,
  // Responses to any other request are stale and are ignored.
  activeRequestId: null,
};

const initialState = {
  ...UNLOADED_LIST,
  // Hidden readings that are still in the database: {[id]: {undoToken}}.
  // `undoToken` is null once the DELETE statement has started.
  pendingDeletions: {},
};

const readingsSlice = createSlice({
  name: 'readings',
  initialState,
  reducers: {
    unloadReadings(state) {
      Object.assign(state, UNLOADED_LIST);
    },
    stageDeletion(state, {payload: {id, undoToken}}) {
      state.pendingDeletions[id] = {undoToken};
    },
    undoDeletions(state) {
      for (const [id, {undoToken}] of Object.entries(state.pendingDeletions)) {
        if (undoToken !== null) {
          delete state.pendingDeletions[id];
        }
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(loadReadings.pending, (state, {meta}) => {
        state.activeRequestId = meta.requestId;
        if (state.loadStatus === LOAD_STATUS.FAILED) {
          state.loadStatus = LOAD_STATUS.LOADING;
        }
      })
      .addCase(loadReadings.fulfilled, (state, {meta, payload}) => {
        if (meta.requestId === state.activeRequestId) {
          const {cursor, ...query} = meta.arg;
          state.loadStatus = LOAD_STATUS.READY;
          state.query = query;
          if (cursor) {
            state.items.push(...payload.items);
          } else {
            state.items = payload.items;
          }
          state.nextCursor = payload.nextCursor;
          state.activeRequestId = null;
        }
      })
      .addCase(loadReadings.rejected, (state, {meta, error}) => {
        if (meta.requestId === state.activeRequestId) {
          state.loadStatus = LOAD_STATUS.FAILED;
          state.errorCode = error.code ?? null;
          state.activeRequestId = null;
        }
      })
      .addCase(updateReading.fulfilled, (state, {payload: reading}) => {
        // original() avoids creating an Immer proxy for each loaded reading.
        const {items, query} = original(state);
        const isMatch = foldText(reading.label).includes(
          foldText(query.searchText),
        );
        state.items = isMatch
          ? items.map(item => (item.id === reading.id ? reading : item))
          : items.filter(item => item.id !== reading.id);
      })
      .addCase(deleteReading.pending, (state, {meta: {arg: id}}) => {
        state.pendingDeletions[id] = {undoToken: null};
      })
      .addCase(deleteReading.fulfilled, (state, {meta: {arg: id}}) => {
        state.items = original(state).items.filter(item => item.id !== id);
        delete state.pendingDeletions[id];
      })
      .addCase(deleteReading.rejected, (state, {meta: {arg: id}}) => {
        delete state.pendingDeletions[id];
      })
      .addCase(deleteAllReadings.fulfilled, state => {
        state.items = [];
        state.nextCursor = null;
        state.pendingDeletions = {};
      }),
});

export const readingsReducer = readingsSlice.reducer;
export const {stageDeletion, undoDeletions, unloadReadings} =
  readingsSlice.actions;
