import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createFollowUpRule,
  deleteFollowUpRule,
  getFollowUpOptions,
  getQuietHours,
  listFollowUpRules,
  setQuietHours,
  updateFollowUpRule,
  type CreateFollowUpRuleRequest,
  type FollowUpOptions,
  type FollowUpRule,
  type QuietHours,
  type UpdateFollowUpRuleRequest,
} from '../../api/generated';
import { queryClient } from '../../api/queryClient';

export interface FollowUpSetup {
  rules: FollowUpRule[];
  options: FollowUpOptions;
  quietHours: QuietHours;
}

const setupQueryOptions = queryOptions({
  queryKey: ['followUps', 'setup'],
  async queryFn({ signal }): Promise<FollowUpSetup> {
    const [rules, options, quietHours] = await Promise.all([
      listFollowUpRules({ signal }),
      getFollowUpOptions({ signal }),
      getQuietHours({ signal }),
    ]);
    return { rules: rules.data.items, options: options.data, quietHours: quietHours.data };
  },
});

function updateCachedSetup(getChanges: (setup: FollowUpSetup) => Partial<FollowUpSetup>): void {
  queryClient.setQueryData(
    setupQueryOptions.queryKey,
    (setup) => setup && { ...setup, ...getChanges(setup) },
  );
}

function storeRule(savedRule: FollowUpRule): void {
  updateCachedSetup(({ rules }) => ({
    rules: rules.some(({ id }) => id === savedRule.id)
      ? rules.map((rule) => (rule.id === savedRule.id ? savedRule : rule))
      : [...rules, savedRule],
  }));
}

export function useFollowUpSetup(): UseQueryResult<FollowUpSetup> {
  return useQuery(setupQueryOptions);
}

export function useCreateRule(): UseMutationResult<FollowUpRule, Error, CreateFollowUpRuleRequest> {
  return useMutation({
    mutationFn: async (body) => (await createFollowUpRule({ body })).data,
    onSuccess: storeRule,
  });
}

export function useUpdateRule(): UseMutationResult<
  FollowUpRule,
  Error,
  UpdateFollowUpRuleRequest & { id: string }
> {
  return useMutation({
    mutationFn: async ({ id, ...body }) => (await updateFollowUpRule({ path: { id }, body })).data,
    onSuccess: storeRule,
  });
}

export function useDeleteRule(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => deleteFollowUpRule({ path: { id } }),
    onSuccess: (_response, deletedId) =>
      updateCachedSetup(({ rules }) => ({ rules: rules.filter(({ id }) => id !== deletedId) })),
  });
}

export function useSetQuietHours(): UseMutationResult<QuietHours, Error, QuietHours> {
  return useMutation({
    mutationFn: async (body) => (await setQuietHours({ body })).data,
    onSuccess: (quietHours) => updateCachedSetup(() => ({ quietHours })),
    // Sends quick successive changes in order.
    scope: { id: 'quietHours' },
  });
}
