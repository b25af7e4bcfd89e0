import {startOfToday} from 'date-fns/startOfToday';
import {useEffect, useState} from 'react';

const POLL_INTERVAL_MS = 10000;

const getStartOfTodayMs = () => startOfToday().getTime();

/** Returns the timestamp of the last local midnight, and follows date changes. */
export function useStartOfToday() {
  const [startOfTodayMs, setStartOfTodayMs] = useState(getStartOfTodayMs);

  useEffect(() => {
    const timer = setInterval(
      () => setStartOfTodayMs(getStartOfTodayMs()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return startOfTodayMs;
}
