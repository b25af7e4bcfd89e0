import {createAudioSource} from '../audio/createAudioSource';
import {openBrowserDatabase} from '../database/openBrowserDatabase';
import {CssGradient} from './CssGradient';
import {createMicrophonePermission} from './createMicrophonePermission';

async function openDatabase(controls) {
  const database = await openBrowserDatabase();
  return {
    query: database.query,
    async write(statements) {
      if (controls.getState().isWriteFailing) {
        throw new Error('database or disk is full');
      }
      await database.write(statements);
    },
  };
}

function createKeepAwake() {
  let lockPromise = null;
  return {
    activate() {
      // The browser refuses the lock for a hidden page.
      lockPromise = navigator.wakeLock.request().catch(() => null);
    },
    deactivate() {
      lockPromise.then(lock => lock?.release());
    },
  };
}

function subscribeToLowPower(controls, listener) {
  listener(controls.getState().isLowPower);
  return controls.subscribe(() => listener(controls.getState().isLowPower));
}

export async function createBrowserDevice(controls) {
  return {
    audioSource: createAudioSource(controls),
    microphonePermission: await createMicrophonePermission(controls),
    openDatabase: () => openDatabase(controls),
    // A desktop has no vibration motor, so the tick is only an observable event.
    haptics: {tick: () => window.dispatchEvent(new Event('haptictick'))},
    keepAwake: createKeepAwake(),
    lowPower: {subscribe: listener => subscribeToLowPower(controls, listener)},
    Gradient: CssGradient,
  };
}
