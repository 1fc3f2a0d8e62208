import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/queries.ts';
import { channels, secrets, type Channel } from '../../db/schema/channels.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  findActiveChannel,
  getBusinessChannel,
  type ConnectionDependencies,
} from './connections.ts';

export type DisconnectDependencies = ConnectionDependencies &
  Pick<Dependencies, 'events' | 'logger'>;

/** A failure must not keep the secret stored. Webhooks that still arrive are ignored. */
async function removeWebhook(
  dependencies: DisconnectDependencies,
  channelId: string,
): Promise<void> {
  try {
    const activeChannel = await findActiveChannel(dependencies, channelId);
    await activeChannel?.adapter.deactivate(activeChannel.connection);
  } catch (error) {
    dependencies.logger.warn({ err: error, channelId }, 'webhook removal failed');
  }
}

/** Removes the webhook and the secret. The channel's chats and messages stay. */
export async function disconnectChannel(
  dependencies: DisconnectDependencies,
  businessId: string,
  channelId: string,
): Promise<Channel> {
  const { database, events } = dependencies;
  const { id } = await getBusinessChannel(database, businessId, channelId);
  await removeWebhook(dependencies, id);

  const channel = await database.transaction(async (transaction) => {
    const updated = getOnlyRow(
      await transaction
        .update(channels)
        .set({ status: 'disconnected', lastError: null, lastErrorAt: null, nextCheckAt: null })
        .where(eq(channels.id, id))
        .returning(),
    );
    if (updated.secretId) await transaction.delete(secrets).where(eq(secrets.id, updated.secretId));
    return { ...updated, secretId: null };
  });
  events.publish({ type: 'channel.status', businessId, id });
  return channel;
}
