import {createSelector} from '@reduxjs/toolkit';

const selectPendingDeletions = state => state.readings.pendingDeletions;

export const selectReadingsLoadStatus = state => state.readings.loadStatus;
export const selectReadingsErrorCode = state => state.readings.errorCode;
export const selectReadingsQuery = state => state.readings.query;

export const selectVisibleReadings = createSelector(
  [state => state.readings.items, selectPendingDeletions],
  (items, pendingDeletions) => items.filter(({id}) => !pendingDeletions[id]),
);

export const selectHasNoReadings = state =>
  selectVisibleReadings(state).length === 0 &&
  selectReadingsQuery(state).searchText.trim() === '';

export const selectReadingById = (state, id) =>
  state.readings.items.find(item => item.id === id);

/** Returns the tokens of the deletions that can be undone. */
export const selectUndoTokens = createSelector(
  [selectPendingDeletions],
  pendingDeletions =>
    Object.values(pendingDeletions)
      .map(({undoToken}) => undoToken)
      .filter(undoToken => undoToken !== null),
);
