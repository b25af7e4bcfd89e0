import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {detectMicrophone} from './audio/microphone';
import {createControls} from './controls';
import {createBrowserDevice} from './device/createBrowserDevice';
import {simulateBackground} from './device/simulateBackground';
import {simulateFontScale} from './device/simulateFontScale';
import {Panel} from './panel/Panel';

async function startApp() {
  const searchParams = new URLSearchParams(window.location.search);
  const controls = createControls({
    hasMicrophone: await detectMicrophone(),
    searchParams,
  });
  simulateBackground(controls);
  if (searchParams.has('fontScale')) {
    simulateFontScale(Number(searchParams.get('fontScale')));
  }
  const device = await createBrowserDevice(controls);
  // A phone has its fonts before the first frame.
  await Promise.all([...document.fonts].map(font => font.load()));

  createRoot(document.getElementById('app')).render(<App device={device} />);
  createRoot(document.getElementById('panel')).render(
    <Panel controls={controls} />,
  );
}

startApp();
