import {
  queryOptions,
  useMutation,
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
import { queryClient } from '../../api/queryClient';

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
    // Mutations of one scope run in order, so the last of several quick taps wins.
    scope: { id: 'assistantConfig' },
    mutationFn: async (body) => (await updateAssistantConfig({ body })).data,
    onSuccess: (config) => queryClient.setQueryData(configQueryOptions.queryKey, config),
  });
}
