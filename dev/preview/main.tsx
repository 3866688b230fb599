import {AppRegistry} from 'react-native';
import App from '../../App';
import {name as appName} from '../../app.json';
import {retainBarcodeInputFocus} from './barcodeInputFocus';
import {previewDeviceServices} from './deviceServices';
import './styles.css';

const apiConfig = {baseUrl: `${location.origin}/api`};

function PreviewApp() {
  return <App deviceServices={previewDeviceServices} apiConfig={apiConfig} />;
}

retainBarcodeInputFocus();
AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, {rootTag: document.getElementById('root')});
