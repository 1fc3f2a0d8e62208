import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { getConfiguredServerUrl } from './src/config/serverUrl';
import { createCrashlyticsReporter } from './src/services/crashlyticsReporter';
import { expoDeviceFiles } from './src/services/expoDeviceFiles';
import { createExpoFilePicker } from './src/services/expoFilePicker';
import { createExpoPushService } from './src/services/expoPushService';
import { createSecureTokenStorage } from './src/services/secureTokenStorage';
import type { Services } from './src/services/services';
import { openNativeSocket } from './src/services/socket';

const services: Services = {
  crashReporter: createCrashlyticsReporter(),
  serverUrl: getConfiguredServerUrl(),
  tokenStorage: createSecureTokenStorage('foyer.sessionToken'),
  signedOutTokenStorage: createSecureTokenStorage('foyer.signedOutToken'),
  openSocket: openNativeSocket,
  deviceFiles: expoDeviceFiles,
  filePicker: createExpoFilePicker(expoDeviceFiles),
  push: createExpoPushService(),
};

registerRootComponent(() => createElement(App, { services }));
