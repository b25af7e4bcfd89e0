import {createSelector} from '@reduxjs/toolkit';

const selectPendingDeletions = state => state.readings.pendingDeletions;

export const selectReadingsLoadStatus = state => state.readings.loadStatus;
export const selectReadingsErrorCode = state => state.readings.errorCode;
export const selectReadingsQuery = state => state.readings.query;

export const selectVisibleReadings = createSelector(
  [state => state.readings.items, selectPendingDeletions],
  (items, pendingDeletions) => items.filter(({id}) => !pendingDeletions[id]),
);

export const selectReadingById = (state, id) =>
  state.readings.items.find(item => item.id === id);

export const selectUndoToken = (state, id) =>
  selectPendingDeletions(state)[id]?.undoToken;

export const selectUndoableCount = state =>
  Object.values(selectPendingDeletions(state)).filter(
    ({undoToken}) => undoToken !== null,
  ).length;
