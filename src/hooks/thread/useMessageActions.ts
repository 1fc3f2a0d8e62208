import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deleteMessage, retryMessage, type Message } from '../../api/generated';
import { upsertCachedMessage } from '../../api/threadCache';
import { showErrorToast, useConfirm } from '../../components/ui';
import { canDeleteMessage } from '../../utils/messageRules';
import { useMessageMenu } from './useMessageMenu';

interface MessageActions {
  showMenu: () => void;
  retrySend: () => void;
  isDeleting: boolean;
}

export function useMessageActions(
  message: Message,
  deleteWindowHours: number | null,
): MessageActions {
  const { t } = useTranslation(['thread', 'common']);
  const showMessageMenu = useMessageMenu();
  const requestConfirmation = useConfirm();

  // Events report the outcome of a retry, and may arrive before its response.
  const retry = useMutation({
    mutationFn: ({ id }: Message) => retryMessage({ path: { id } }),
    onMutate: (failedMessage) =>
      upsertCachedMessage({ ...failedMessage, status: 'pending', failureCode: null }),
    onError(error, failedMessage) {
      upsertCachedMessage(failedMessage);
      showErrorToast(error);
    },
  });

  const deletion = useMutation({
    mutationFn: async (id: string) => (await deleteMessage({ path: { id } })).data,
    onSuccess: upsertCachedMessage,
    onError: showErrorToast,
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('message.deleteTitle'),
      message: t('message.deleteDescription'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(message.id);
  }

  function showMenu(): void {
    const deleteAction = {
      label: t('common:actions.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    } as const;
    showMessageMenu(
      message.body,
      canDeleteMessage(message, deleteWindowHours, new Date()) ? [deleteAction] : [],
    );
  }

  return {
    showMenu,
    retrySend: () => retry.mutate(message),
    // The list recycles rows, so this hook may have started the deletion of another message.
    isDeleting: deletion.isPending && deletion.variables === message.id,
  };
}
