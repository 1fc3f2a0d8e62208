import { eq, lte } from 'drizzle-orm';
import { z } from 'zod';
import type { ChannelState } from '../../adapters/messengers/channel-adapter.ts';
import { MessengerError, type ChannelErrorCode } from '../../adapters/messengers/messenger.ts';
import { channels, type Channel } from '../../db/schema/channels.ts';
import { defineJob, enqueueJob } from '../../jobs/job.ts';
import type { PeriodicTask } from '../../jobs/periodic-task.ts';
import { applyChannelState, getNextCheckTime, type StateDependencies } from './channel-state.ts';
import {
  findActiveChannel,
  getActiveBusinessChannel,
  type ActiveChannel,
  type ConnectionDependencies,
} from './connections.ts';
import { createChannelNotConnectedError, createPlatformUnreachableError } from './errors.ts';

const CHECK_BATCH_SIZE = 200;

/** Only a send reveals these, so a passed check does not show that they have ended. */
const SEND_ONLY_ERRORS = new Set<ChannelErrorCode | null>([
  'permission_missing',
  'account_restricted',
  'payment_required',
]);

async function fetchChannelState(
  { adapter, channel: { appScopedUserId }, connection }: ActiveChannel,
  now: Date,
): Promise<ChannelState> {
  try {
    return await adapter.checkHealth({ ...connection, appScopedUserId }, now);
  } catch (error) {
    if (error instanceof MessengerError) {
      return { status: 'error', errorCode: error.channelErrorCode ?? 'unreachable' };
    }
    throw error;
  }
}

export const checkChannelJob = defineJob({
  name: 'check-channel',
  payloadSchema: z.object({ channelId: z.uuid() }),
  maxAttempts: 3,
  async run(dependencies, { channelId }, { isLastAttempt }) {
    const activeChannel = await findActiveChannel(dependencies, channelId);
    if (!activeChannel) return;
    const { channel } = activeChannel;
    const state = await fetchChannelState(activeChannel, dependencies.clock.now());
    // Storing `connecting` again could undo a set-up that the owner finished during this check.
    if (state.status === 'connecting' && channel.status === 'connecting') return;
    const isUnreachable = state.errorCode === 'unreachable';
    if (isUnreachable && channel.status === 'error') return;
    if (isUnreachable && !isLastAttempt) {
      throw new Error(`platform of channelId ${channelId} is unreachable`);
    }

    const keptError =
      state.status === 'connected' && SEND_ONLY_ERRORS.has(channel.lastError)
        ? channel.lastError
        : null;
    await applyChannelState(
      dependencies,
      channel,
      keptError ? { ...state, status: 'error', errorCode: keptError } : state,
    );
  },
});

export const scheduleChannelChecksTask: PeriodicTask = {
  name: 'schedule-channel-checks',
  intervalMs: 10_000,
  run: ({ database, clock }) =>
    database.transaction(async (transaction) => {
      const now = clock.now();
      const dueChannels = await transaction
        .select({ id: channels.id, lastError: channels.lastError })
        .from(channels)
        .where(lte(channels.nextCheckAt, now))
        .limit(CHECK_BATCH_SIZE)
        .for('no key update', { skipLocked: true });
      for (const { id, lastError } of dueChannels) {
        await transaction
          .update(channels)
          .set({ nextCheckAt: getNextCheckTime(now, lastError) })
          .where(eq(channels.id, id));
        await enqueueJob(transaction, checkChannelJob, { channelId: id });
      }
    }),
};

/** The owner asks for this after fixing the cause, so a passed check ends every kind of error. */
export async function checkChannelNow(
  dependencies: ConnectionDependencies & StateDependencies,
  businessId: string,
  channelId: string,
): Promise<Channel> {
  const activeChannel = await getActiveBusinessChannel(dependencies, businessId, channelId);
  const state = await fetchChannelState(activeChannel, dependencies.clock.now());
  if (state.errorCode === 'unreachable') {
    throw createPlatformUnreachableError(activeChannel.adapter.platform);
  }
  const channel = await applyChannelState(dependencies, activeChannel.channel, state);
  if (!channel) throw createChannelNotConnectedError();
  return channel;
}
