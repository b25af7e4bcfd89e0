import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/App';
import {device} from './src/device';

function PhoneApp() {
  return <App device={device} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
