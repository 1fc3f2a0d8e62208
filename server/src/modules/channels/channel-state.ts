import { addMinutes } from 'date-fns/addMinutes';
import { and, eq } from 'drizzle-orm';
import type { ChannelState } from '../../adapters/messengers/channel-adapter.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { channels, secrets, type Channel } from '../../db/schema/channels.ts';
import type { Dependencies } from '../../dependencies.ts';
import { notifyMembers } from '../notifications/notify-members.ts';

const CHECK_INTERVAL_MINUTES = 15;
const UNREACHABLE_CHECK_INTERVAL_MINUTES = 1;

export type StateDependencies = Pick<Dependencies, 'database' | 'cipher' | 'clock' | 'events'>;

export function getNextCheckTime(now: Date, errorCode?: Channel['lastError']): Date {
  return addMinutes(
    now,
    errorCode === 'unreachable' ? UNREACHABLE_CHECK_INTERVAL_MINUTES : CHECK_INTERVAL_MINUTES,
  );
}

/**
 * Stores what the platform reported, and notifies the owners when an error begins. A state that was
 * observed before the channel was disconnected or reconnected is discarded, and undefined returned.
 */
export async function applyChannelState(
  { database, cipher, clock, events }: StateDependencies,
  { id, businessId, secretId }: Channel,
  { credentials, errorCode, ...changes }: ChannelState,
): Promise<Channel | undefined> {
  if (secretId === null) return undefined;

  const channel = await database.transaction(async (transaction) => {
    const isSameConnection = and(eq(channels.id, id), eq(channels.secretId, secretId));
    const [previous] = await transaction
      .select()
      .from(channels)
      .where(isSameConnection)
      .for('no key update');
    if (!previous) return undefined;

    const isError = changes.status === 'error';
    if (credentials) {
      await transaction
        .update(secrets)
        .set({ ciphertext: cipher.encrypt(JSON.stringify(credentials)) })
        .where(eq(secrets.id, secretId));
    }
    if (isError && previous.status !== 'error') {
      await notifyMembers(transaction, { businessId, event: 'channel_error', channelId: id });
    }
    const errorFields = {
      lastError: errorCode ?? null,
      lastErrorAt: isError ? (previous.lastErrorAt ?? clock.now()) : null,
    };
    return getOnlyRow(
      await transaction
        .update(channels)
        .set({ ...changes, ...errorFields, nextCheckAt: getNextCheckTime(clock.now(), errorCode) })
        .where(isSameConnection)
        .returning(),
    );
  });

  if (channel) events.publish({ type: 'channel.status', businessId, id });
  return channel;
}
