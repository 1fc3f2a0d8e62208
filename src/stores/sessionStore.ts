import { create } from 'zustand';

interface SessionState {
  token: string | null;
  /** True when the server ended the last session, so that Sign in can say why it is shown. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ token: null, hasExpired: false }));

export function getSessionToken(): string | null {
  return useSessionStore.getState().token;
}

export function startSession(token: string): void {
  useSessionStore.setState({ token, hasExpired: false });
}

export function endSession(): void {
  useSessionStore.setState({ token: null, hasExpired: false });
}

export function expireSession(): void {
  useSessionStore.setState({ token: null, hasExpired: true });
}

/** Calls `listener` on every sign-out and session expiry. Returns the unsubscribe function. */
export function subscribeToSessionEnd(listener: () => void): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.token !== null && state.token === null) {
      listener();
    }
  });
}
