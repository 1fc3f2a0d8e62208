import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getChannelSetup, type ChannelSetup } from '../../api/generated';

export const CHANNEL_SETUP_QUERY_KEY = ['channels', 'setup'];

export function useChannelSetup(channelId: string): UseQueryResult<ChannelSetup> {
  return useQuery({
    queryKey: [...CHANNEL_SETUP_QUERY_KEY, channelId],
    queryFn: async ({ signal }) =>
      (await getChannelSetup({ path: { id: channelId }, signal })).data,
    // The verification link works once and proves who the owner is, so no copy of it is kept.
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
