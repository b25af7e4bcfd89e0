import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useDevice} from '../context/DeviceContext';
import {createListeningSession} from '../services/listening/listeningSession';
import {createStorage} from '../services/storage';
import {createStore} from '../stores';
import {applyDetectorSummary, setMicrophoneStatus} from '../stores/slices/live';
import {loadSettings} from '../stores/slices/settings';

function createServices({audioSource, microphonePermission, openDatabase}) {
  const store = createStore(createStorage(openDatabase));
  const session = createListeningSession({
    audioSource,
    microphonePermission,
    appState: AppState,
    onStatusChange: status => store.dispatch(setMicrophoneStatus(status)),
    onSummary: summary => store.dispatch(applyDetectorSummary(summary)),
  });
  return {store, session};
}

/** Creates the store and the listening session for the lifetime of the caller. */
export function useAppServices() {
  const device = useDevice();
  const [services] = useState(() => createServices(device));

  useEffect(() => {
    services.store.dispatch(loadSettings());
    return services.session.stop;
  }, [services]);

  return services;
}
