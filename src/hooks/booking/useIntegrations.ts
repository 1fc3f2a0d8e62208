import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  connectIntegration,
  disconnectIntegration,
  listIntegrations,
  type ConnectIntegrationRequest,
  type Integration,
} from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import { useIsOwner } from '../useCurrentUser';

/** Returns the booking providers and the CRM, including disconnected ones. Staff get no data. */
export function useIntegrations(): UseQueryResult<Integration[]> {
  return useQuery({
    queryKey: ['integrations', 'list'],
    queryFn: async ({ signal }) => (await listIntegrations({ signal })).data.items,
    enabled: useIsOwner(),
  });
}

/** Refetches everything that depends on which provider is connected. */
export async function refreshBookingQueries(): Promise<void> {
  await Promise.all(
    ['integrations', 'calendar', 'visits'].map((resource) =>
      queryClient.invalidateQueries({ queryKey: [resource] }),
    ),
  );
}

export function useConnectIntegration(): UseMutationResult<
  unknown,
  Error,
  ConnectIntegrationRequest
> {
  return useMutation({
    mutationFn: (body) => connectIntegration({ body }),
    onSuccess: refreshBookingQueries,
  });
}

export function useDisconnectIntegration(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => disconnectIntegration({ path: { id } }),
    onSuccess: refreshBookingQueries,
  });
}
