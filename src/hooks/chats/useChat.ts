import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { chatQueryKeys, findListedChat } from '../../api/chatCache';
import { getChat, type Chat } from '../../api/generated';

/** Starts from the chat's row in a cached list, so that a thread opens at once and offline. */
export function useChat(chatId: string): UseQueryResult<Chat> {
  return useQuery({
    queryKey: chatQueryKeys.detail(chatId),
    queryFn: async ({ signal }) => (await getChat({ path: { id: chatId }, signal })).data,
    initialData: () => findListedChat(chatId),
  });
}
