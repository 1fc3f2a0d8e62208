import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { chats, type HandoffReason } from '../../db/schema/chats.ts';
import { messages, type SendFailureCode } from '../../db/schema/messages.ts';
import type { PeriodicTask } from '../../jobs/periodic-task.ts';
import type { DeliveryDependencies } from '../delivery/deliver-messages.ts';
import { announceHandoff, handOffChat, recordHandoff } from '../handoffs/hand-off-chat.ts';
import { isAwaitingLease } from './lease.ts';
import { startReply } from './reply-to-chat.ts';

const HANDOFF_CONCURRENCY = 8;

const HANDOFF_REASONS: Record<SendFailureCode, HandoffReason> = {
  expired: 'timeout',
  unknown_outcome: 'timeout',
  transient: 'channel_error',
  channel_error: 'channel_error',
  recipient_unreachable: 'send_failed',
  window_closed: 'send_failed',
  rejected: 'send_failed',
};

const isOverdue = lte(chats.replyDeadline, sql`now()`);
const isUnreportedFailure = and(isNotNull(messages.sendDeadline), eq(messages.status, 'failed'));

async function handOffFailedReply(
  dependencies: DeliveryDependencies,
  messageId: string,
): Promise<void> {
  const handoff = await dependencies.database.transaction(async (transaction) => {
    const [message] = await transaction
      .update(messages)
      .set({ sendDeadline: null })
      .where(and(eq(messages.id, messageId), isUnreportedFailure))
      .returning();
    if (!message) return undefined;
    const reason = HANDOFF_REASONS[message.failureCode ?? 'rejected'];
    return recordHandoff(transaction, { chatId: message.chatId, reason }, dependencies.clock.now());
  });
  if (handoff) announceHandoff(dependencies, handoff);
}

/** Resumes the replies of a killed process, and hands off each chat whose reply was not sent in time. */
export const recoverRepliesTask: PeriodicTask = {
  name: 'recover-replies',
  intervalMs: 250,
  async run(dependencies) {
    const { database } = dependencies;
    const [waitingChats, overdueChats, failedReplies] = await Promise.all([
      database
        .select({ id: chats.id, businessId: chats.businessId })
        .from(chats)
        .where(isAwaitingLease),
      database.select({ id: chats.id }).from(chats).where(isOverdue),
      database.select({ id: messages.id }).from(messages).where(isUnreportedFailure),
    ]);
    for (const chat of waitingChats) startReply(dependencies, chat);

    const limit = pLimit(HANDOFF_CONCURRENCY);
    await Promise.all([
      ...overdueChats.map(({ id }) =>
        limit(() =>
          handOffChat(dependencies, { chatId: id, reason: 'timeout', condition: isOverdue }),
        ),
      ),
      ...failedReplies.map(({ id }) => limit(() => handOffFailedReply(dependencies, id))),
    ]);
  },
};
