import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { chatQueryKeys } from '../../api/chatCache';
import { markChatRead, type Chat } from '../../api/generated';
import { useServices } from '../../services/services';
import { useIsInForeground } from '../useIsInForeground';
import { useIsOnline } from '../useIsOnline';

/** Marks the chat read while its screen is visible. The resulting event updates the cache. */
export function useMarkChatRead(chat: Chat | undefined): void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMutation({
    mutationFn: (chatId: string) =>
      Promise.all([markChatRead({ path: { id: chatId } }), push.dismissChatNotifications(chatId)]),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: chatQueryKeys.counts }),
    retry: 2,
  });

  const { id: chatId, unreadCount = 0, lastMessageAt } = chat ?? {};
  // A message that arrives during the request can leave unreadCount unchanged, hence lastMessageAt.
  useEffect(() => {
    if (chatId && unreadCount > 0 && isFocused && isInForeground && isOnline) markRead(chatId);
  }, [chatId, unreadCount, lastMessageAt, isFocused, isInForeground, isOnline, markRead]);
}
