import { eq } from 'drizzle-orm';
import type { ChannelSetup } from '../../adapters/messengers/channel-adapter.ts';
import { channels, type Channel } from '../../db/schema/channels.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { toSinglePage } from '../../http/schemas.ts';
import { getActiveBusinessChannel, type ConnectionDependencies } from './connections.ts';
import type { ChannelList, ChannelView } from './schemas.ts';

type ViewDependencies = Pick<Dependencies, 'database' | 'messengers'>;

export function toChannelView(
  { messengers }: Pick<Dependencies, 'messengers'>,
  { id, kind, status, accountName, shareUrl, supportsDelete, lastError, lastErrorAt }: Channel,
): ChannelView {
  return {
    id,
    kind,
    status,
    accountName,
    shareUrl,
    supportsDelete,
    lastError,
    lastErrorAt,
    capabilities: messengers[kind].capabilities,
  };
}

export async function getChannelView(
  dependencies: ViewDependencies,
  channelId: string,
): Promise<ChannelView | undefined> {
  const [channel] = await dependencies.database
    .select()
    .from(channels)
    .where(eq(channels.id, channelId));
  return channel && toChannelView(dependencies, channel);
}

/** Includes disconnected channels, whose chats remain. */
export async function listChannels(
  dependencies: ViewDependencies,
  businessId: string,
): Promise<ChannelList> {
  const rows = await dependencies.database
    .select()
    .from(channels)
    .where(eq(channels.businessId, businessId))
    .orderBy(channels.createdAt);
  return {
    ...toSinglePage(rows.map((channel) => toChannelView(dependencies, channel))),
    unavailableKinds: dependencies.messengers.instagram.login ? [] : ['instagram'],
  };
}

export async function getChannelSetup(
  dependencies: ConnectionDependencies,
  businessId: string,
  channelId: string,
): Promise<ChannelSetup> {
  const { adapter, connection } = await getActiveBusinessChannel(
    dependencies,
    businessId,
    channelId,
  );
  if (!adapter.getSetup) throw createNotFoundError();
  return adapter.getSetup(connection);
}
