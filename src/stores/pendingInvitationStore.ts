import { create } from 'zustand';

/** Carries an invitation's code across the sign-out that accepting it requires. */
export const usePendingInvitationStore = create<{ code: string | null }>(() => ({ code: null }));

export function setPendingInvitationCode(code: string | null): void {
  usePendingInvitationStore.setState({ code });
}
