import { and, eq, inArray, ne } from 'drizzle-orm';
import type { SentMessageKey } from '../../adapters/messengers/channel-adapter.ts';
import type { MessengerError } from '../../adapters/messengers/messenger.ts';
import { messages, type Message } from '../../db/schema/messages.ts';
import { reportChannelError } from '../channels/channel-errors.ts';
import type { StateDependencies } from '../channels/channel-state.ts';
import { publishMessageEvent } from '../delivery/message-events.ts';
import { findChannelMessage } from './find-message.ts';

type StatusChange = Pick<Message, 'status' | 'failureCode'>;

/** Statuses arrive in any order, so `delivered` and `deleted` are final. Returns false for those. */
async function updateStatus(
  { database, events }: StateDependencies,
  message: Message,
  change: StatusChange,
): Promise<boolean> {
  const [updatedMessage] = await database
    .update(messages)
    .set({ ...change, sendDeadline: null })
    .where(
      and(
        eq(messages.id, message.id),
        ne(messages.sender, 'customer'),
        inArray(messages.status, ['pending', 'sent', 'failed']),
      ),
    )
    .returning({ id: messages.id });
  if (updatedMessage) publishMessageEvent(events, 'message.updated', message);
  return updatedMessage !== undefined;
}

/** A retried message keeps the failed attempt's external id until its new attempt is sent. */
function isEarlierAttempt(message: Message, externalMessageId: string): boolean {
  const isStoredId = [message.externalMessageId, ...message.externalPartIds].includes(
    externalMessageId,
  );
  return (message.status === 'pending' && isStoredId) || (message.status === 'sent' && !isStoredId);
}

export async function applyDeliveredStatus(
  dependencies: StateDependencies,
  channelId: string,
  key: SentMessageKey,
): Promise<void> {
  const message = await findChannelMessage(dependencies.database, channelId, key);
  if (message) {
    await updateStatus(dependencies, message, { status: 'delivered', failureCode: null });
  }
}

/** A platform can accept a send and report its failure later. */
export async function applyFailedStatus(
  dependencies: StateDependencies,
  channelId: string,
  key: SentMessageKey,
  error: MessengerError,
): Promise<void> {
  const message = await findChannelMessage(dependencies.database, channelId, key);
  if (!message || message.failureCode === error.kind) return;
  if (isEarlierAttempt(message, key.externalMessageId)) return;

  const isUpdated = await updateStatus(dependencies, message, {
    status: 'failed',
    failureCode: error.kind,
  });
  if (isUpdated) await reportChannelError(dependencies, channelId, error);
}
