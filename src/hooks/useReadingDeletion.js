import {nanoid} from '@reduxjs/toolkit';
import {useCallback} from 'react';
import {AccessibilityInfo, AppState} from 'react-native';
import {useStore} from 'react-redux';
import {UNDO_TIMEOUT_MS} from '../constants/readings';
import {
  deleteAllReadings,
  deleteReading,
  selectUndoTokens,
  stageDeletion,
} from '../stores/slices/readings';
import {showErrorToast, showSuccessToast} from '../utils/toast';

// Timers do not run in the background, and the process may be killed there.
function waitForTimeoutOrBackground(timeoutMs) {
  return new Promise(resolve => {
    const timer = setTimeout(stopWaiting, timeoutMs);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        stopWaiting();
      }
    });

    function stopWaiting() {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    }
  });
}

/** Each deletion runs to completion even if the calling screen unmounts. */
export function useReadingDeletion() {
  const store = useStore();

  /** Resolves to whether the reading was deleted. */
  const deleteImmediately = useCallback(
    async id => {
      try {
        await store.dispatch(deleteReading(id)).unwrap();
        return true;
      } catch {
        showErrorToast("Couldn't delete reading");
        return false;
      }
    },
    [store],
  );

  const deleteWithUndo = useCallback(
    async id => {
      // Identifies this deletion if the reading is restored and deleted again.
      const undoToken = nanoid();
      store.dispatch(stageDeletion({id, undoToken}));
      AccessibilityInfo.announceForAccessibility(
        'Reading deleted. Undo is at the bottom of the screen.',
      );
      await waitForTimeoutOrBackground(UNDO_TIMEOUT_MS);
      if (selectUndoTokens(store.getState()).includes(undoToken)) {
        await deleteImmediately(id);
      }
    },
    [store, deleteImmediately],
  );

  async function deleteAll() {
    try {
      await store.dispatch(deleteAllReadings()).unwrap();
      showSuccessToast('All readings deleted');
    } catch {
      showErrorToast("Couldn't delete readings");
    }
  }

  return {deleteImmediately, deleteWithUndo, deleteAll};
}
