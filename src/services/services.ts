import { createContext, useContext } from 'react';

import type { CrashReporter } from './crashReporter';
import type { DeviceFiles } from './deviceFiles';
import type { FilePicker } from './filePicker';
import type { PushService } from './pushService';
import type { OpenSocket } from './socket';
import type { TokenStorage } from './tokenStorage';

/** The dependencies that an entry point passes to `<App>`. */
export interface Services {
  /** The server's base URL, without a trailing slash. */
  serverUrl: string;
  tokenStorage: TokenStorage;
  /** Holds the token of a signed-out session until the server has revoked it. */
  signedOutTokenStorage: TokenStorage;
  crashReporter: CrashReporter;
  openSocket: OpenSocket;
  deviceFiles: DeviceFiles;
  filePicker: FilePicker;
  push: PushService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
