import {
  queryOptions,
  useMutation,
  useMutationState,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  getAssistantConfig,
  updateAssistantConfig,
  type AssistantConfig,
  type UpdateAssistantConfigRequest,
} from '../../api/generated';
import { zUpdateAssistantConfigRequest } from '../../api/generated/zod.gen';
import { queryClient } from '../../api/queryClient';

const UPDATE_MUTATION_KEY = ['updateAssistantConfig'];

const configQueryOptions = queryOptions({
  queryKey: ['assistant', 'config'],
  queryFn: async ({ signal }) => (await getAssistantConfig({ signal })).data,
});

export function useAssistantConfig(): UseQueryResult<AssistantConfig> {
  return useQuery(configQueryOptions);
}

export function useUpdateAssistantConfig(): UseMutationResult<
  AssistantConfig,
  Error,
  UpdateAssistantConfigRequest
> {
  return useMutation({
    mutationKey: UPDATE_MUTATION_KEY,
    // Mutations of one scope run in order, so the last of several quick taps wins.
    scope: { id: 'assistantConfig' },
    mutationFn: async (body) => (await updateAssistantConfig({ body })).data,
    onSuccess: (config) => queryClient.setQueryData(configQueryOptions.queryKey, config),
  });
}

/** Applies the updates in progress, so that a change shows at once and reverts if it fails. */
export function useOptimisticConfig(savedConfig: AssistantConfig): AssistantConfig {
  const pendingChanges = useMutationState({
    filters: { mutationKey: UPDATE_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => zUpdateAssistantConfigRequest.safeParse(state.variables).data,
  });
  return pendingChanges.reduce<AssistantConfig>(
    (config, changes) => ({ ...config, ...changes }),
    savedConfig,
  );
}
