/* eslint-env jest */
import {createFakeAudioSource} from '../../support/createFakeAudioSource';

/** The operating system as the listening services see it. */
export function createFakeSystem({isGranted = true} = {}) {
  let appStateListener = null;
  const system = {
    isGranted,
    audioSource: createFakeAudioSource(),
    microphonePermission: {
      check: jest.fn(async () => system.isGranted),
      request: jest.fn(async () => system.isGranted),
    },
    appState: {
      currentState: 'active',
      addEventListener(_, listener) {
        appStateListener = listener;
        return {remove: () => (appStateListener = null)};
      },
    },
    setAppState(nextAppState) {
      system.appState.currentState = nextAppState;
      appStateListener?.(nextAppState);
    },
  };
  return system;
}
