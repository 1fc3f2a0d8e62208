import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { checkChannel, disconnectChannel, type Channel } from '../../api/generated';
import { showErrorToast, showToast, useConfirm } from '../../components/ui';
import { storeChannel } from './useChannels';

interface ChannelActions {
  checkConnection: () => void;
  isChecking: boolean;
  confirmDisconnect: () => Promise<void>;
  isDisconnecting: boolean;
}

export function useChannelActions({ id, kind, accountName }: Channel): ChannelActions {
  const { t } = useTranslation('integrations');
  const requestConfirmation = useConfirm();
  const name = t(`kinds.${kind}.name`);

  const check = useMutation({
    mutationFn: () => checkChannel({ path: { id } }),
    onSuccess({ data: channel }) {
      storeChannel(channel);
      if (channel.status === 'error') showErrorToast(t('check.failed', { name }));
      else showToast(t('check.passed', { name }));
    },
    onError: showErrorToast,
  });

  const disconnect = useMutation({
    mutationFn: () => disconnectChannel({ path: { id } }),
    onSuccess({ data: channel }) {
      storeChannel(channel);
      showToast(t('disconnect.done', { name }));
    },
    onError: showErrorToast,
  });

  async function confirmDisconnect(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('disconnect.title', { name }),
      message: t('disconnect.message', { accountName }),
      confirmLabel: t('actions.disconnect'),
      isDestructive: true,
    });
    if (isConfirmed) disconnect.mutate();
  }

  return {
    checkConnection: () => check.mutate(),
    isChecking: check.isPending,
    confirmDisconnect,
    isDisconnecting: disconnect.isPending,
  };
}
