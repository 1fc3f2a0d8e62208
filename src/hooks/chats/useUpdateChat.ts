import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { chatQueryKeys, storeChat } from '../../api/chatCache';
import { updateChat, type Chat, type ChatChanges } from '../../api/generated';

export function useUpdateChat(chatId: string): UseMutationResult<Chat, Error, ChatChanges> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (changes) => (await updateChat({ path: { id: chatId }, body: changes })).data,
    onSuccess(chat) {
      storeChat(chat);
      void queryClient.invalidateQueries({ queryKey: chatQueryKeys.counts });
    },
  });
}
