import {useEffect, useReducer} from 'react';
import {AppState, Platform} from 'react-native';

/**
 * Returns a React key that changes whenever the drawing surface may have been
 * lost. A screen recording has no event of its own, but it starts from a system
 * panel, whose closing emits `active` on iOS and `focus` on Android.
 */
export function useSurfaceKey() {
  const [surfaceKey, incrementKey] = useReducer(key => key + 1, 0);

  useEffect(() => {
    const subscriptions = [
      AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          incrementKey();
        }
      }),
    ];
    if (Platform.OS === 'android') {
      subscriptions.push(AppState.addEventListener('focus', incrementKey));
    }
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return surfaceKey;
}
