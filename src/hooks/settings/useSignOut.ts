import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isTransientError } from '../../api/errors';
import { signOut } from '../../api/generated';
import { useConfirm } from '../../components/ui';
import { endSession } from '../../stores/sessionStore';
import { useUnsentMessages } from '../thread/useUnsentMessages';

interface SignOut {
  confirmSignOut: () => Promise<void>;
  isSigningOut: boolean;
}

export function useSignOut(): SignOut {
  const { t } = useTranslation('settings');
  const requestConfirmation = useConfirm();
  const { unsentCount, discardUnsentMessages } = useUnsentMessages();
  const endServerSession = useMutation({ mutationFn: () => signOut() });

  /** The session that the server keeps also keeps this phone's push token. */
  function confirmLocalSignOut(): Promise<boolean> {
    return requestConfirmation({
      title: t('signOut.unreachableTitle'),
      message: t('signOut.unreachableMessage'),
      confirmLabel: t('signOut.unreachableConfirm'),
      isDestructive: true,
    });
  }

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message:
        unsentCount > 0
          ? t('signOut.unsentMessages', { count: unsentCount })
          : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: unsentCount > 0,
    });
    if (!isConfirmed) return;

    try {
      await endServerSession.mutateAsync();
    } catch (error) {
      if (isTransientError(error) && !(await confirmLocalSignOut())) return;
    }
    discardUnsentMessages();
    endSession();
  }

  return { confirmSignOut, isSigningOut: endServerSession.isPending };
}
