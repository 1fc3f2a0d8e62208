import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { previewInvitation, type InvitationPreview } from '../../api/generated';

export type CheckedInvitation = InvitationPreview & { code: string };

async function checkInvitationCode(code: string): Promise<CheckedInvitation> {
  const { data } = await previewInvitation({ body: { code } });
  return { ...data, code };
}

/** For a code that a form submits. */
export function useCheckInvitationCode(): UseMutationResult<CheckedInvitation, Error, string> {
  return useMutation({ mutationFn: checkInvitationCode });
}

/** For the code of a link. */
export function useInvitationPreview(code: string): UseQueryResult<CheckedInvitation> {
  return useQuery({
    queryKey: ['invitationPreview', code],
    queryFn: () => checkInvitationCode(code),
    enabled: code !== '',
    meta: { isPersisted: false },
  });
}
