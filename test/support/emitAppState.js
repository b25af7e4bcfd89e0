import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';

/** Calls the `change` listeners that Jest's AppState mock has recorded. */
export async function emitAppState(appState) {
  await act(async () => {
    AppState.addEventListener.mock.calls
      .filter(([eventName]) => eventName === 'change')
      .forEach(([, listener]) => listener(appState));
  });
}
