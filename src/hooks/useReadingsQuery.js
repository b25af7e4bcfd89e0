import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {DEFAULT_READINGS_QUERY} from '../constants/readings';
import {loadReadings, unloadReadings} from '../stores/slices/readings';
import {loadSettings} from '../stores/slices/settings';

/** Holds the search text and sort order, and loads the readings for them. */
export function useReadingsQuery() {
  const dispatch = useDispatch();
  const [query, setQuery] = useState(DEFAULT_READINGS_QUERY);

  useEffect(() => {
    dispatch(loadReadings(query));
  }, [dispatch, query]);

  useEffect(() => () => dispatch(unloadReadings()), [dispatch]);

  return {
    query,
    updateQuery: changes => setQuery(current => ({...current, ...changes})),
    retryLoad() {
      dispatch(loadReadings(query));
      // If the database did not open, the settings were not loaded either.
      dispatch(loadSettings());
    },
  };
}
