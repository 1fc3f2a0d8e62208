import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { chatQueryKeys } from '../../api/chatCache';
import { markChatRead, type Chat } from '../../api/generated';
import { useServices } from '../../services/services';
import { writeAppLog } from '../../utils/appLog';
import { useIsInForeground } from '../useIsInForeground';
import { useIsOnline } from '../useIsOnline';

/** Marks the chat read and dismisses its notifications while its screen is visible. */
export function useMarkChatRead({ id: chatId, unreadCount, lastMessageAt }: Chat): void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMutation({
    mutationFn: (id: string) => markChatRead({ path: { id } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: chatQueryKeys.counts }),
    retry: 2,
  });

  // A message that arrives during the request can leave unreadCount unchanged, hence lastMessageAt.
  useEffect(() => {
    if (unreadCount > 0 && isFocused && isInForeground && isOnline) markRead(chatId);
  }, [chatId, unreadCount, lastMessageAt, isFocused, isInForeground, isOnline, markRead]);

  // A chat that a colleague has read can still have notifications on this phone.
  useEffect(() => {
    if (!isFocused || !isInForeground) return;
    push
      .dismissChatNotifications(chatId)
      .catch((error: unknown) =>
        writeAppLog('warn', `Dismissing notifications of chat ${chatId} failed: ${String(error)}`),
      );
  }, [chatId, isFocused, isInForeground, push]);
}
