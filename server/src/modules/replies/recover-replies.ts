import { and, lte, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { chats } from '../../db/schema/chats.ts';
import type { PeriodicTask } from '../../jobs/periodic-task.ts';
import { NO_REPLY_OWED } from '../delivery/chat-state.ts';
import type { DeliveryDependencies } from '../delivery/deliver-messages.ts';
import { HANDOFF_CONCURRENCY, handOffChat } from '../handoffs/hand-off-chat.ts';
import { isAwaitingLease } from './lease.ts';
import { startReply } from './reply-to-chat.ts';

const isOverdue = lte(chats.replyDeadline, sql`now()`);

async function handOffOverdueChats(dependencies: DeliveryDependencies): Promise<void> {
  const { database } = dependencies;
  const overdueChats = await database.select({ id: chats.id }).from(chats).where(isOverdue);
  if (overdueChats.length === 0) return;

  const limit = pLimit(HANDOFF_CONCURRENCY);
  await Promise.all(
    overdueChats.map(({ id }) =>
      limit(() =>
        handOffChat(dependencies, { chatId: id, reason: 'timeout', condition: isOverdue }),
      ),
    ),
  );
  // A message that arrives at the moment of a handoff can still get a deadline.
  await database.update(chats).set(NO_REPLY_OWED).where(and(isOverdue, chats.needsHuman));
}

export const handOffOverdueChatsTask: PeriodicTask = {
  name: 'hand-off-overdue-chats',
  intervalMs: 250,
  enforcesDeadline: true,
  run: handOffOverdueChats,
};

/** Resumes the replies of a killed process. */
export const recoverRepliesTask: PeriodicTask = {
  name: 'recover-replies',
  intervalMs: 250,
  async run(dependencies) {
    const waitingChats = await dependencies.database
      .select({ id: chats.id, businessId: chats.businessId })
      .from(chats)
      .where(isAwaitingLease);
    for (const chat of waitingChats) startReply(dependencies, chat);
  },
};
