import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/ui';
import { useEndSession } from '../auth/useEndSession';
import { useUnsentMessages } from '../thread/useUnsentMessages';
import { useIsOnline } from '../useIsOnline';

/** Returns a function that asks for confirmation and signs out. */
export function useSignOut(onConfirm?: () => void): () => Promise<void> {
  const { t } = useTranslation('settings');
  const endCurrentSession = useEndSession();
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
    if (!isConfirmed) return;
    await endCurrentSession(() => {
      onConfirm?.();
      discardUnsentMessages();
    });
  };
}
