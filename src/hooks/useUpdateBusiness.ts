import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { updateBusiness, type Business, type UpdateBusinessRequest } from '../api/generated';
import { currentUserQueryOptions } from './useCurrentUser';

export function useUpdateBusiness(): UseMutationResult<Business, Error, UpdateBusinessRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: UpdateBusinessRequest) => (await updateBusiness({ body })).data,
    onSuccess: (business) => {
      queryClient.setQueryData(
        currentUserQueryOptions.queryKey,
        (user) => user && { ...user, business },
      );
    },
  });
}
