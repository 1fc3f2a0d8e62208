import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ChannelAdapter } from '../../adapters/messengers/channel-adapter.ts';
import type { ChannelConnection, Platform } from '../../adapters/messengers/messenger.ts';
import type { Database } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { channels, secrets, type Channel } from '../../db/schema/channels.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { createChannelNotConnectedError } from './errors.ts';

const credentialsSchema = z.record(z.string(), z.string());

export type ConnectionDependencies = Pick<Dependencies, 'database' | 'cipher' | 'messengers'>;

/** A channel that has credentials, which is any status but `disconnected`. */
export interface ActiveChannel {
  channel: Channel;
  connection: ChannelConnection;
  adapter: ChannelAdapter;
}

interface ChannelWithSecret {
  channel: Channel;
  ciphertext: string;
}

export function toChannelConnection(
  { cipher }: Pick<Dependencies, 'cipher'>,
  { id, kind, externalAccountId }: Pick<Channel, 'id' | 'kind' | 'externalAccountId'>,
  ciphertext: string,
): ChannelConnection {
  return {
    channelId: id,
    kind,
    externalAccountId,
    credentials: credentialsSchema.parse(JSON.parse(cipher.decrypt(ciphertext))),
  };
}

function prepareChannelQuery(
  database: Database,
  name: string,
  condition: SQL | undefined,
): { execute(values: Record<string, string>): Promise<ChannelWithSecret[]> } {
  return database
    .select({ channel: channels, ciphertext: secrets.ciphertext })
    .from(channels)
    .innerJoin(secrets, eq(secrets.id, channels.secretId))
    .where(condition)
    .prepare(name);
}

const getChannelByIdQuery = definePreparedQuery((database) =>
  prepareChannelQuery(
    database,
    'active_channel_by_id',
    eq(channels.id, sql.placeholder('channelId')),
  ),
);

const getChannelByAccountQuery = definePreparedQuery((database) =>
  prepareChannelQuery(
    database,
    'active_channel_by_account',
    and(
      eq(channels.platform, sql.placeholder('platform')),
      eq(channels.externalAccountId, sql.placeholder('externalAccountId')),
      sql`${channels.status} <> 'disconnected'`,
    ),
  ),
);

function toActiveChannel(
  dependencies: ConnectionDependencies,
  { channel, ciphertext }: ChannelWithSecret,
): ActiveChannel {
  return {
    channel,
    connection: toChannelConnection(dependencies, channel, ciphertext),
    adapter: dependencies.messengers[channel.kind],
  };
}

export async function findActiveChannel(
  dependencies: ConnectionDependencies,
  channelId: string,
): Promise<ActiveChannel | undefined> {
  const [row] = await getChannelByIdQuery(dependencies.database).execute({ channelId });
  return row && toActiveChannel(dependencies, row);
}

export async function findActiveChannelByAccount(
  dependencies: ConnectionDependencies,
  platform: Platform,
  externalAccountId: string,
): Promise<ActiveChannel | undefined> {
  const [row] = await getChannelByAccountQuery(dependencies.database).execute({
    platform,
    externalAccountId,
  });
  return row && toActiveChannel(dependencies, row);
}

export async function getBusinessChannel(
  database: Database,
  businessId: string,
  channelId: string,
): Promise<Channel> {
  const [channel] = await database
    .select()
    .from(channels)
    .where(and(eq(channels.id, channelId), eq(channels.businessId, businessId)));
  if (!channel) throw createNotFoundError();
  return channel;
}

export async function getActiveBusinessChannel(
  dependencies: ConnectionDependencies,
  businessId: string,
  channelId: string,
): Promise<ActiveChannel> {
  const channel = await getBusinessChannel(dependencies.database, businessId, channelId);
  const activeChannel = await findActiveChannel(dependencies, channel.id);
  if (!activeChannel) throw createChannelNotConnectedError();
  return activeChannel;
}
