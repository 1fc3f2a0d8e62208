import { useEffect } from 'react';

import { persistOptions } from '../../api/queryPersistence';
import { useServices } from '../../services/services';
import type { TokenStorage } from '../../services/tokenStorage';
import { updatePreferences } from '../../stores/preferencesStore';
import { useSessionStore } from '../../stores/sessionStore';
import { clearAppLog } from '../../utils/appLog';

async function storeSession(tokenStorage: TokenStorage, token: string): Promise<void> {
  updatePreferences({ hasSignedInBefore: true });
  await tokenStorage.writeToken(token);
}

async function deleteSessionData(tokenStorage: TokenStorage): Promise<void> {
  clearAppLog();
  await Promise.all([tokenStorage.deleteToken(), persistOptions.persister.removeClient()]);
}

/** Stores the token when a session starts, and deletes it and the stored cache when it ends. */
export function useSessionPersistence(): void {
  const { tokenStorage, crashReporter } = useServices();

  useEffect(
    () =>
      useSessionStore.subscribe(({ token }) => {
        const update =
          token === null ? deleteSessionData(tokenStorage) : storeSession(tokenStorage, token);
        update.catch((error: unknown) => crashReporter.reportError(error));
      }),
    [tokenStorage, crashReporter],
  );
}
