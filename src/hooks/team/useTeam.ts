import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createInvitation,
  getTeam,
  removeMember,
  resendInvitation,
  revokeInvitation,
  updateMember,
  type CreateInvitationRequest,
  type Member,
  type SentInvitation,
  type Team,
} from '../../api/generated';
import { CURRENT_USER_QUERY_KEY } from '../../api/queryClient';

const TEAM_QUERY_KEY = ['team'];

export function useTeam(): UseQueryResult<Team> {
  return useQuery({
    queryKey: TEAM_QUERY_KEY,
    queryFn: async ({ signal }) => (await getTeam({ signal })).data,
    // The response contains invitation codes.
    meta: { isPersisted: false },
  });
}

function useTeamMutation<Result, Input>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async () => {
      // An owner can change her own role.
      void queryClient.invalidateQueries({ queryKey: CURRENT_USER_QUERY_KEY });
      await queryClient.invalidateQueries({ queryKey: TEAM_QUERY_KEY });
    },
  });
}

export function useCreateInvitation(): UseMutationResult<
  SentInvitation,
  Error,
  CreateInvitationRequest
> {
  return useTeamMutation(async (body) => (await createInvitation({ body })).data);
}

export function useResendInvitation(): UseMutationResult<SentInvitation, Error, string> {
  return useTeamMutation(async (id) => (await resendInvitation({ path: { id } })).data);
}

export function useRevokeInvitation(): UseMutationResult<unknown, Error, string> {
  return useTeamMutation((id) => revokeInvitation({ path: { id } }));
}

export function useChangeMemberRole(): UseMutationResult<
  unknown,
  Error,
  Pick<Member, 'id' | 'role'>
> {
  return useTeamMutation(({ id, role }) => updateMember({ path: { id }, body: { role } }));
}

export function useRemoveMember(): UseMutationResult<unknown, Error, string> {
  return useTeamMutation((id) => removeMember({ path: { id } }));
}
