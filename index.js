import { registerRootComponent } from 'expo';

import App from './App';
import { runBackgroundSync } from './tools/actions/runBackgroundSync';
import { registerBackgroundTask } from './tools/device/backgroundTask';
import { createDeviceServices } from './tools/device/createDeviceServices';

const services = createDeviceServices();

registerBackgroundTask({
  runTask: () => runBackgroundSync(services),
  onError: services.crashReporter.recordError,
});

registerRootComponent(() => <App services={services} />);
