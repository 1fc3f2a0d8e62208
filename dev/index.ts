import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createElement } from 'react';
import { BackHandler, Platform } from 'react-native';

import { App } from '../src/App';
import { expoDeviceFiles } from '../src/services/expoDeviceFiles';
import { createExpoFilePicker } from '../src/services/expoFilePicker';
import type { Services } from '../src/services/services';
import { openNativeSocket } from '../src/services/socket';
import { openBrowserSocket } from './browserSocket';
import { denyCameraPermission, getBrowserDeniedPermissions } from './deniedPermissions';
import { createFakeCrashReporter } from './fakes/crashReporter';
import { createFakeDeviceFiles } from './fakes/deviceFiles';
import { createFakePushService } from './fakes/pushService';
import { createFakeTokenStorage } from './fakes/tokenStorage';
import { getBrowserServerUrl, getPhoneServerUrl } from './serverUrl';
import { TOKEN_STORAGE_KEY } from './storageKeys';

const isBrowser = Platform.OS === 'web';

if (isBrowser) {
  // A browser has no hardware back button, and react-native-web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove: () => undefined });
  // Closes this window if it is the pop-up of a login that has just returned.
  maybeCompleteAuthSession();
}

const deviceFiles = isBrowser ? createFakeDeviceFiles() : expoDeviceFiles;
const deniedPermissions = isBrowser ? getBrowserDeniedPermissions() : [];
const filePicker = createExpoFilePicker(deviceFiles);

const services: Services = {
  crashReporter: createFakeCrashReporter(),
  serverUrl: isBrowser ? getBrowserServerUrl() : getPhoneServerUrl(),
  tokenStorage: createFakeTokenStorage(TOKEN_STORAGE_KEY),
  signedOutTokenStorage: createFakeTokenStorage('foyer.dev.signedOutToken'),
  openSocket: isBrowser ? openBrowserSocket : openNativeSocket,
  deviceFiles,
  filePicker: deniedPermissions.includes('camera') ? denyCameraPermission(filePicker) : filePicker,
  push: createFakePushService(deniedPermissions.includes('push') ? 'denied' : 'requestable'),
};

registerRootComponent(() => createElement(App, { services }));
