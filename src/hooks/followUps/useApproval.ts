import {
  skipToken,
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  getFollowUpApproval,
  requestFollowUpApproval,
  type FollowUpApproval,
  type FollowUpRule,
} from '../../api/generated';
import { queryClient } from '../../api/queryClient';

const PENDING_REFETCH_INTERVAL_MS = 15_000;

/** An approval belongs to the texts, so an edit must not show the previous one from the cache. */
function getApprovalQueryKey(rule: FollowUpRule | undefined): QueryKey {
  return ['templates', 'followUpApproval', rule?.id, rule?.template, rule?.translations];
}

export function useApproval(rule: FollowUpRule | undefined): UseQueryResult<FollowUpApproval> {
  return useQuery({
    queryKey: getApprovalQueryKey(rule),
    queryFn: rule
      ? async ({ signal }) => (await getFollowUpApproval({ path: { id: rule.id }, signal })).data
      : skipToken,
    refetchInterval: ({ state }) => state.data?.status === 'pending' && PENDING_REFETCH_INTERVAL_MS,
  });
}

export function useRequestApproval(): UseMutationResult<FollowUpApproval, Error, FollowUpRule> {
  return useMutation({
    mutationFn: async ({ id }) => (await requestFollowUpApproval({ path: { id } })).data,
    async onSuccess(approval, rule) {
      const queryKey = getApprovalQueryKey(rule);
      // A request that started before the submission would report `not_submitted` after it.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, approval);
    },
  });
}
