import {createAsyncThunk, createSelector, createSlice} from '@reduxjs/toolkit';
import {DEFAULT_BPM_RANGE} from '../../../constants/bpmRanges';
import {LOAD_STATUS} from '../../../constants/loadStatus';
import {VISUALIZERS} from '../../../constants/visualizers';

const initialState = {
  loadStatus: LOAD_STATUS.LOADING,
  // These defaults stay in effect if the database does not open.
  storedValues: {
    defaultVisualizer: VISUALIZERS[0].id,
    keepAwake: true,
    bpmRange: DEFAULT_BPM_RANGE,
    hapticBeat: false,
    permissionPrimerSeen: false,
  },
  // Writes in progress, by request id. Removing an entry reverts its changes.
  pendingChanges: {},
};

export const loadSettings = createAsyncThunk('settings/load', (_, {extra}) =>
  extra.storage.getSettings(),
);

/** Applies `changes` immediately and reverts them if the write fails. */
export const updateSettings = createAsyncThunk(
  'settings/update',
  (changes, {extra}) => extra.storage.updateSettings(changes),
);

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(loadSettings.fulfilled, (state, {payload}) => {
        state.loadStatus = LOAD_STATUS.READY;
        state.storedValues = payload;
      })
      .addCase(loadSettings.rejected, state => {
        state.loadStatus = LOAD_STATUS.FAILED;
      })
      .addCase(updateSettings.pending, (state, {meta}) => {
        state.pendingChanges[meta.requestId] = meta.arg;
      })
      .addCase(updateSettings.fulfilled, (state, {meta}) => {
        Object.assign(state.storedValues, meta.arg);
        delete state.pendingChanges[meta.requestId];
      })
      .addCase(updateSettings.rejected, (state, {meta}) => {
        delete state.pendingChanges[meta.requestId];
      }),
});

export const settingsReducer = settingsSlice.reducer;

export const selectSettings = createSelector(
  [
    state => state.settings.storedValues,
    state => state.settings.pendingChanges,
  ],
  (storedValues, pendingChanges) =>
    Object.assign({}, storedValues, ...Object.values(pendingChanges)),
);

export const selectSettingsLoadStatus = state => state.settings.loadStatus;
