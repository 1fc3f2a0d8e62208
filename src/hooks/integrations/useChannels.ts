import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  connectChannel,
  listChannels,
  type Channel,
  type ChannelList,
  type ConnectChannelRequest,
} from '../../api/generated';
import { queryClient } from '../../api/queryClient';

export const channelListQueryOptions = queryOptions({
  queryKey: ['channels', 'list'],
  queryFn: async ({ signal }) => (await listChannels({ signal })).data,
});

export function useChannelList(): UseQueryResult<ChannelList> {
  return useQuery(channelListQueryOptions);
}

/** Includes disconnected channels, whose chats remain. */
export function useChannels(): UseQueryResult<Channel[]> {
  return useQuery({ ...channelListQueryOptions, select: (list) => list.items });
}

export function storeChannel(channel: Channel): void {
  queryClient.setQueryData(channelListQueryOptions.queryKey, (list) => {
    if (!list) return undefined;
    const isListed = list.items.some(({ id }) => id === channel.id);
    const items = isListed
      ? list.items.map((item) => (item.id === channel.id ? channel : item))
      : [...list.items, channel];
    return { ...list, items };
  });
}

export async function connectAndStoreChannel(body: ConnectChannelRequest): Promise<Channel> {
  const { data: channel } = await connectChannel({ body });
  storeChannel(channel);
  return channel;
}
