import { useServices } from '../../services/services';
import { endSession, getSessionToken } from '../../stores/sessionStore';

/**
 * Returns a function that signs out without waiting for the server. It stores the token for
 * `useSessionRevocation`, which ends the session there, and calls `onBeforeEnd` while still signed in.
 */
export function useEndSession(): (onBeforeEnd?: () => void) => Promise<void> {
  const { crashReporter, signedOutTokenStorage } = useServices();

  return async function endCurrentSession(onBeforeEnd) {
    const token = getSessionToken();
    if (token === null) return;
    await signedOutTokenStorage
      .writeToken(token)
      .catch((error: unknown) => crashReporter.reportError(error));
    onBeforeEnd?.();
    endSession();
  };
}
