import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectSettings} from '../stores/slices/settings';

/** The selection lasts until a restart or until the default setting changes. */
export function useVisualizerSelection() {
  const {defaultVisualizer} = useSelector(selectSettings);
  const [visualizerId, setVisualizerId] = useState(defaultVisualizer);

  useEffect(() => setVisualizerId(defaultVisualizer), [defaultVisualizer]);

  return [visualizerId, setVisualizerId];
}
