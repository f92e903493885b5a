import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { refillNotifications } from './src/redux/timer/refillNotifications';
import { registerCueDeliveryListener } from './src/services/device/native/androidNotifications';
import { createNativeServices } from './src/services/device/native/createNativeServices';
import { readAppConfig } from './src/services/device/native/readAppConfig';

const services = createNativeServices();
const config = readAppConfig();

registerCueDeliveryListener(() => refillNotifications(services));

function Root() {
  return <App services={services} config={config} />;
}

AppRegistry.registerComponent(appName, () => Root);
