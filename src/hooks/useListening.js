import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useSession} from '../context/SessionContext';
import {selectIsPauseRequested} from '../stores/slices/live';
import {selectSettings} from '../stores/slices/settings';

/** Starts the listening session and keeps it in step with the store. */
export function useListening() {
  const session = useSession();
  const {bpmRange} = useSelector(selectSettings);
  const isPauseRequested = useSelector(selectIsPauseRequested);

  useEffect(() => {
    session.setBpmRange(bpmRange);
  }, [session, bpmRange]);

  useEffect(() => {
    session.setPauseRequested(isPauseRequested);
  }, [session, isPauseRequested]);

  useEffect(() => {
    session.start();
  }, [session]);
}
