import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isTransientError } from '../../api/errors';
import { signOut } from '../../api/generated';
import { useServices } from '../../services/services';
import type { TokenStorage } from '../../services/tokenStorage';
import { useSessionStore } from '../../stores/sessionStore';
import { useIsInForeground } from '../useIsInForeground';
import { useIsOnline } from '../useIsOnline';

const MAX_RETRY_COUNT = 5;

async function revokeStoredToken(storage: TokenStorage): Promise<void> {
  const token = await storage.readToken();
  if (token === null) return;
  try {
    await signOut({ headers: { Authorization: `Bearer ${token}` } });
  } catch (error) {
    // A refusal means that the session has already ended.
    if (isTransientError(error)) throw error;
  }
  await storage.deleteToken();
}

/** Ends a signed-out session on the server, and with it its pushes, once the server is reachable. */
export function useSessionRevocation(): void {
  const { signedOutTokenStorage } = useServices();
  const hasSession = useSessionStore((session) => session.token !== null);
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const { mutate: revokeSession } = useMutation({
    mutationFn: () => revokeStoredToken(signedOutTokenStorage),
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
  });

  useEffect(() => {
    if (isOnline && isInForeground) revokeSession();
  }, [hasSession, isOnline, isInForeground, revokeSession]);
}
