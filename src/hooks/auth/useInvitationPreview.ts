import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { previewInvitation, type InvitationPreview } from '../../api/generated';

export type CheckedInvitation = InvitationPreview & { code: string };

export function useInvitationPreview(): UseMutationResult<CheckedInvitation, Error, string> {
  return useMutation({
    mutationFn: async (code: string) => ({
      ...(await previewInvitation({ body: { code } })).data,
      code,
    }),
  });
}
