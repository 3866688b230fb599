// Must be first: it provides crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import App from './App';
import {apiBaseUrl, name as appName} from './app.json';
import {resolveApiBaseUrl} from './src/services/device/apiBaseUrl';
import {nativeDeviceServices} from './src/services/device/deviceServices';

const apiConfig = {baseUrl: resolveApiBaseUrl(apiBaseUrl, __DEV__)};

function PhoneApp() {
  return <App deviceServices={nativeDeviceServices} apiConfig={apiConfig} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
