import {useEffect} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {useSession} from '../context/SessionContext';

/**
 * Returns a shared value that holds `select(detectorState, previousValue)` for
 * the latest audio chunk, or null while `isActive` is false.
 *
 * `select` must return a new object each time: Worklets caches the UI thread's
 * copy by identity, so a reused object or typed array would never update there.
 */
export function useAnalysisValue(select, isActive) {
  const session = useSession();
  const sharedValue = useSharedValue(null);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    let latestValue = null;
    const unsubscribe = session.subscribeToAnalysis(detectorState => {
      latestValue = select(detectorState, latestValue);
      sharedValue.set(latestValue);
    });
    return () => {
      unsubscribe();
      sharedValue.set(null);
    };
  }, [isActive, select, session, sharedValue]);

  return sharedValue;
}
