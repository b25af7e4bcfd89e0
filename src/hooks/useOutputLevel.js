import {useEffect} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {useSession} from '../context/SessionContext';

/** Returns a shared value with the RMS after gain and limiter; 0 while inactive. */
export function useOutputLevel(isActive) {
  const session = useSession();
  const outputRms = useSharedValue(0);

  useEffect(() => {
    if (!isActive) {
      outputRms.set(0);
      return;
    }
    return session.subscribeToAnalysis(state => outputRms.set(state.outputRms));
  }, [session, outputRms, isActive]);

  return outputRms;
}
