import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createReplyDraft } from '../../api/generated';
import { showErrorToast } from '../../components/ui';

/** Asks the AI for a reply that the member can edit. Nothing is sent to the customer. */
export function useReplyDraft(
  chatId: string,
  onDraft: (text: string) => void,
): UseMutationResult<string, unknown, void> {
  return useMutation({
    mutationFn: async () => (await createReplyDraft({ path: { id: chatId } })).data.text,
    onSuccess: onDraft,
    onError: showErrorToast,
  });
}
