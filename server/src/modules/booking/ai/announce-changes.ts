import { subMilliseconds } from 'date-fns';
import { and, eq, gte, lte, ne, or } from 'drizzle-orm';
import type { Database } from '../../../db/database.ts';
import { visits, type Visit } from '../../../db/schema/booking.ts';
import { chats } from '../../../db/schema/chats.ts';
import { messages, type Message } from '../../../db/schema/messages.ts';
import type { PeriodicTask } from '../../../jobs/periodic-task.ts';
import type { DeliveryDependencies } from '../../delivery/deliver-messages.ts';
import { announceQueuedMessage } from '../../delivery/queue-message.ts';
import { queueCustomerNotice } from '../customer-notice.ts';

const BATCH_SIZE = 200;

/** A send with an unknown outcome may have arrived, so it counts. */
async function hasConfirmationMessage(
  database: Database,
  visit: Visit,
  since: Date,
): Promise<boolean> {
  const rows = await database
    .select({ id: messages.id })
    .from(messages)
    .innerJoin(chats, eq(chats.id, messages.chatId))
    .where(
      and(
        eq(chats.customerId, visit.customerId),
        eq(messages.visitId, visit.id),
        eq(messages.sender, 'ai'),
        gte(messages.createdAt, since),
        or(ne(messages.status, 'failed'), eq(messages.failureCode, 'unknown_outcome')),
      ),
    )
    .limit(1);
  return rows.length > 0;
}

/** Tells the customer of a change by the AI whose reply a pause, a timeout or a crash prevented. */
async function announceAiChanges(dependencies: DeliveryDependencies): Promise<void> {
  const { database, clock, settings } = dependencies;
  const isOverdue = lte(
    visits.unannouncedSince,
    subMilliseconds(clock.now(), settings.timing.replyDeadlineMs),
  );
  const notices: Message[] = [];

  await database.transaction(async (transaction) => {
    for (const visit of await transaction
      .select()
      .from(visits)
      .where(isOverdue)
      .limit(BATCH_SIZE)
      .for('no key update', { skipLocked: true })) {
      const { unannouncedChange, unannouncedSince } = visit;
      await transaction
        .update(visits)
        .set({ unannouncedChange: null, unannouncedSince: null })
        .where(eq(visits.id, visit.id));
      if (
        !unannouncedChange ||
        !unannouncedSince ||
        (await hasConfirmationMessage(transaction, visit, unannouncedSince))
      )
        continue;
      const notice = await queueCustomerNotice(dependencies, transaction, visit, unannouncedChange);
      if (notice) notices.push(notice);
    }
  });
  for (const notice of notices) announceQueuedMessage(dependencies, notice);
}

export const announceAiChangesTask: PeriodicTask = {
  name: 'announce-ai-visit-changes',
  intervalMs: 5000,
  run: announceAiChanges,
};
