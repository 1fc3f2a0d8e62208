import { and, eq, not } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { HandoffReason } from '../../db/schema/chats.ts';
import { messages, type SendFailureCode } from '../../db/schema/messages.ts';
import type { PeriodicTask } from '../../jobs/periodic-task.ts';
import { lockChat } from '../delivery/chat-state.ts';
import type { DeliveryDependencies } from '../delivery/deliver-messages.ts';
import { notifyMembers } from '../notifications/notify-members.ts';
import { announceHandoff, HANDOFF_CONCURRENCY, recordHandoff } from './hand-off-chat.ts';

const HANDOFF_REASONS: Record<SendFailureCode, HandoffReason> = {
  expired: 'timeout',
  unknown_outcome: 'timeout',
  transient: 'channel_error',
  channel_error: 'channel_error',
  recipient_unreachable: 'send_failed',
  window_closed: 'send_failed',
  rejected: 'send_failed',
};

const isUnreportedFailure = and(eq(messages.status, 'failed'), not(messages.isFailureReported));

async function reportChatFailures(
  dependencies: DeliveryDependencies,
  { chatId, businessId }: { chatId: string; businessId: string },
): Promise<void> {
  const handoff = await dependencies.database.transaction(async (transaction) => {
    await lockChat(transaction, chatId);
    const failedMessages = await transaction
      .update(messages)
      .set({ isFailureReported: true })
      .where(and(eq(messages.chatId, chatId), isUnreportedFailure))
      .returning();

    if (
      failedMessages.some(({ sender, purpose }) => sender === 'staff' || purpose === 'visit_notice')
    ) {
      await notifyMembers(transaction, { businessId, event: 'send_failed', chatId });
    }
    const failedReply = failedMessages.find(({ sender }) => sender === 'ai');
    if (!failedReply) return undefined;
    const reason = HANDOFF_REASONS[failedReply.failureCode ?? 'rejected'];
    return recordHandoff(transaction, { chatId, reason }, dependencies.clock.now());
  });
  if (handoff) announceHandoff(dependencies, handoff);
}

/** A failed AI reply hands its chat off. A failed staff message or visit notice is pushed to staff. */
export const reportFailedSendsTask: PeriodicTask = {
  name: 'report-failed-sends',
  intervalMs: 250,
  enforcesDeadline: true,
  async run(dependencies) {
    const affectedChats = await dependencies.database
      .selectDistinct({ chatId: messages.chatId, businessId: messages.businessId })
      .from(messages)
      .where(isUnreportedFailure);
    const limit = pLimit(HANDOFF_CONCURRENCY);
    await Promise.all(
      affectedChats.map((chat) => limit(() => reportChatFailures(dependencies, chat))),
    );
  },
};
