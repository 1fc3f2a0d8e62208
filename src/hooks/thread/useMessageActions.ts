import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deleteMessage, discardMessage, retryMessage, type Message } from '../../api/generated';
import { upsertCachedMessage } from '../../api/threadCache';
import { showErrorToast, useConfirm, type MenuAction } from '../../components/ui';
import { canDeleteMessage, canDiscardMessage } from '../../utils/messageRules';
import { useMessageMenu } from './useMessageMenu';

interface MessageActions {
  showMenu: () => void;
  /** Repeats the failed send, or the failed download of the message's file. */
  retryTransfer: () => void;
  isDeleting: boolean;
}

function toRetriedMessage(message: Message): Message {
  return message.mediaStatus === 'failed'
    ? { ...message, mediaStatus: 'downloading' }
    : { ...message, status: 'pending', failureCode: null };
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
    onMutate: (failedMessage) => upsertCachedMessage(toRetriedMessage(failedMessage)),
    onError(error, failedMessage) {
      upsertCachedMessage(failedMessage);
      showErrorToast(error);
    },
  });

  const deletion = useMutation({
    async mutationFn({ id, status }: Message) {
      const sendRequest = status === 'failed' ? discardMessage : deleteMessage;
      return (await sendRequest({ path: { id } })).data;
    },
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
    if (isConfirmed) deletion.mutate(message);
  }

  function getRemovalActions(): MenuAction[] {
    const appearance = { icon: 'trash-outline', isDestructive: true } as const;
    if (canDiscardMessage(message)) {
      return [
        { ...appearance, label: t('message.discard'), onPress: () => deletion.mutate(message) },
      ];
    }
    if (canDeleteMessage(message, deleteWindowHours, new Date())) {
      return [{ ...appearance, label: t('common:actions.delete'), onPress: confirmDeletion }];
    }
    return [];
  }

  return {
    showMenu: () => showMessageMenu(message.body, getRemovalActions()),
    retryTransfer: () => retry.mutate(message),
    // The list recycles rows, so this hook may have started the deletion of another message.
    isDeleting: deletion.isPending && deletion.variables.id === message.id,
  };
}
