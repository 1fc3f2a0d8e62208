import { and, eq, isNotNull } from 'drizzle-orm';
import { isRefusal } from '../../adapters/messengers/credentials.ts';
import type { MessengerError } from '../../adapters/messengers/messenger.ts';
import { channels } from '../../db/schema/channels.ts';
import { applyChannelState, type StateDependencies } from './channel-state.ts';

/**
 * Takes the final error of any platform call. A failure that concerns one message changes nothing,
 * and a timeout brings the health check forward, which decides whether it persists.
 */
export async function reportChannelError(
  dependencies: StateDependencies,
  channelId: string,
  error: MessengerError,
): Promise<void> {
  const { database, clock } = dependencies;
  const isActiveChannel = and(eq(channels.id, channelId), isNotNull(channels.secretId));
  if (error.channelErrorCode) {
    const [channel] = await database.select().from(channels).where(isActiveChannel);
    if (channel) {
      await applyChannelState(dependencies, channel, {
        status: 'error',
        errorCode: error.channelErrorCode,
      });
    }
  } else if (!isRefusal(error)) {
    await database.update(channels).set({ nextCheckAt: clock.now() }).where(isActiveChannel);
  }
}
