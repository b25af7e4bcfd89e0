import {closeStream, openMicrophoneStream} from '../audio/microphone';
import {dispatchVisibilityChange} from './simulateBackground';

/** Uses the browser's permission for the microphone. Other sources need none. */
export async function createMicrophonePermission(controls) {
  const permissionStatus = await navigator.permissions.query({
    name: 'microphone',
  });
  const isRequired = () => controls.getState().source === 'microphone';

  // On a phone the permission changes only while the app is in the background.
  permissionStatus.addEventListener('change', dispatchVisibilityChange);
  controls.subscribe(changes => {
    if ('source' in changes) {
      dispatchVisibilityChange();
    }
  });

  const check = async () =>
    !isRequired() || permissionStatus.state === 'granted';

  async function request() {
    if (await check()) {
      return true;
    }
    try {
      closeStream(await openMicrophoneStream());
      return true;
    } catch {
      return false;
    }
  }

  function openSettings() {
    // eslint-disable-next-line no-alert -- A page cannot open the browser's settings.
    window.alert(
      'Allow the microphone in the site settings, beside the address bar.',
    );
  }

  return {check, request, openSettings};
}
