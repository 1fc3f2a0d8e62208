import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/ui';
import { useServices } from '../../services/services';
import { endSession, getSessionToken } from '../../stores/sessionStore';
import { useUnsentMessages } from '../thread/useUnsentMessages';
import { useIsOnline } from '../useIsOnline';

/**
 * Returns a function that asks for confirmation and signs out without waiting for the server.
 * `useSessionRevocation` then ends the session there.
 */
export function useSignOut(onConfirm?: () => void): () => Promise<void> {
  const { t } = useTranslation('settings');
  const { crashReporter, signedOutTokenStorage } = useServices();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirm();
  const { unsentCount, discardUnsentMessages } = useUnsentMessages();

  function describeConsequence(): string {
    if (unsentCount > 0) return t('signOut.unsentMessages', { count: unsentCount });
    return isOnline ? t('signOut.message') : t('signOut.offlineMessage');
  }

  return async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: describeConsequence(),
      confirmLabel: t('signOut.action'),
      isDestructive: unsentCount > 0,
    });
    const token = getSessionToken();
    if (!isConfirmed || token === null) return;

    await signedOutTokenStorage
      .writeToken(token)
      .catch((error: unknown) => crashReporter.reportError(error));
    onConfirm?.();
    discardUnsentMessages();
    endSession();
  };
}
