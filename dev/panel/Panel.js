import {useSyncExternalStore} from 'react';
import {SourceControls} from './SourceControls';
import './panel.css';

const CONDITIONS = {
  isInterrupted: 'Interruption (phone call)',
  isStalled: 'Stalled microphone',
  isBackground: 'App in the background',
  isLowPower: 'Low-power mode',
  isWriteFailing: 'Failing database writes',
};

export function Panel({controls}) {
  const state = useSyncExternalStore(controls.subscribe, controls.getState);
  return (
    <>
      <SourceControls state={state} onChange={controls.update} />
      <fieldset>
        <legend>Simulate</legend>
        {Object.entries(CONDITIONS).map(([key, label]) => (
          <label key={key}>
            <input
              type="checkbox"
              checked={state[key]}
              onChange={event => controls.update({[key]: event.target.checked})}
            />
            {label}
          </label>
        ))}
      </fieldset>
    </>
  );
}
