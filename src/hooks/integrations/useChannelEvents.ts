import { useQueryClient } from '@tanstack/react-query';

import { useServerEvent } from '../useServerEvent';
import { channelListQueryOptions, storeChannel } from './useChannels';
import { CHANNEL_SETUP_QUERY_KEY } from './useChannelSetup';

/** Keeps the cached channels current for the whole session. */
export function useChannelEvents(): void {
  const queryClient = useQueryClient();

  useServerEvent('channel.status', ({ channel }) => {
    const previous = queryClient
      .getQueryData(channelListQueryOptions.queryKey)
      ?.items.find(({ id }) => id === channel.id);
    storeChannel(channel);
    void queryClient.invalidateQueries({ queryKey: CHANNEL_SETUP_QUERY_KEY });
    // Every chat carries a copy of these two fields.
    if (previous?.status !== channel.status || previous.supportsDelete !== channel.supportsDelete) {
      void queryClient.invalidateQueries({ queryKey: ['chats'] });
    }
  });
}
