import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useDevice} from '../context/DeviceContext';
import {selectIsMeasuring} from '../stores/slices/live';
import {selectSettings} from '../stores/slices/settings';

/** The native flag does not count its holders, so this hook is its only owner. */
export function useKeepAwake(isVisible) {
  const {keepAwake} = useDevice();
  const isEnabled = useSelector(selectSettings).keepAwake;
  const isMeasuring = useSelector(selectIsMeasuring);
  const shouldKeepAwake = isEnabled && isMeasuring && isVisible;

  useEffect(() => {
    if (shouldKeepAwake) {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }
  }, [keepAwake, shouldKeepAwake]);
}
