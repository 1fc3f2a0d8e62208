import { useEffect, useState } from 'react';

import { setServerUrl } from '../../api/client';
import { trackDeviceState } from '../../api/deviceState';
import { useServices } from '../../services/services';
import type { TokenStorage } from '../../services/tokenStorage';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { startSession } from '../../stores/sessionStore';

async function restoreStoredState(tokenStorage: TokenStorage): Promise<void> {
  await usePreferencesStore.persist.rehydrate();
  const token = await tokenStorage.readToken();
  if (token !== null) {
    startSession(token);
  }
}

/** Configures the API client and restores the preferences and session. Returns true when done. */
export function useStartup(): boolean {
  const { serverUrl, tokenStorage, crashReporter } = useServices();
  const [hasStarted, setHasStarted] = useState(false);

  useEffect(() => {
    setServerUrl(serverUrl);
    trackDeviceState();
    restoreStoredState(tokenStorage)
      .catch((error: unknown) => crashReporter.reportError(error))
      .finally(() => setHasStarted(true));
  }, [serverUrl, tokenStorage, crashReporter]);

  return hasStarted;
}
