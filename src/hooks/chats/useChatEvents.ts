import { useQueryClient } from '@tanstack/react-query';

import {
  chatQueryKeys,
  findListedChat,
  invalidateChatSearches,
  storeChat,
} from '../../api/chatCache';
import type { Chat } from '../../api/generated';
import { useServerEvent } from '../useServerEvent';

function isCountedEqually(first: Chat, second: Chat): boolean {
  return (
    first.needsHuman === second.needsHuman &&
    first.isHidden === second.isHidden &&
    Math.sign(first.unreadCount) === Math.sign(second.unreadCount)
  );
}

/** Keeps the cached chats and their counts current for the whole session. */
export function useChatEvents(): void {
  const queryClient = useQueryClient();

  useServerEvent('chat.updated', ({ chat }) => {
    const previousChat = findListedChat(chat.id);
    storeChat(chat);
    if (!previousChat || !isCountedEqually(previousChat, chat)) {
      void queryClient.invalidateQueries({ queryKey: chatQueryKeys.counts });
    }
  });

  useServerEvent('message.updated', ({ message }) => {
    if (message.status === 'deleted' || message.editedAt !== null) void invalidateChatSearches();
  });
}
