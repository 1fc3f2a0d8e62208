import { subMilliseconds } from 'date-fns';
import { and, eq, gte, isNotNull, lte, ne, or } from 'drizzle-orm';
import type { Database, Transaction } from '../../../db/database.ts';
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

/** Clears the visit's unannounced change, and queues its notice if no reply has confirmed it. */
async function queueMissingNotice(
  dependencies: DeliveryDependencies,
  transaction: Transaction,
  visit: Visit,
): Promise<Message | null> {
  const { unannouncedChange, unannouncedSince } = visit;
  if (!unannouncedChange || !unannouncedSince) return null;
  // This matches no row if another process has cleared the change, or the visit has changed again.
  const { rowCount } = await transaction
    .update(visits)
    .set({ unannouncedChange: null, unannouncedSince: null })
    .where(
      and(
        eq(visits.id, visit.id),
        eq(visits.revision, visit.revision),
        isNotNull(visits.unannouncedSince),
      ),
    );
  if (rowCount === 0 || (await hasConfirmationMessage(transaction, visit, unannouncedSince))) {
    return null;
  }
  return queueCustomerNotice(dependencies, transaction, visit, unannouncedChange);
}

/** Tells the customer of a change by the AI whose reply a pause, a timeout or a crash prevented. */
async function announceAiChanges(dependencies: DeliveryDependencies): Promise<void> {
  const { database, clock, settings } = dependencies;
  const overdueVisits = await database
    .select()
    .from(visits)
    .where(
      lte(visits.unannouncedSince, subMilliseconds(clock.now(), settings.timing.replyDeadlineMs)),
    )
    .limit(BATCH_SIZE);
  for (const visit of overdueVisits) {
    const notice = await database.transaction((transaction) =>
      queueMissingNotice(dependencies, transaction, visit),
    );
    if (notice) announceQueuedMessage(dependencies, notice);
  }
}

export const announceAiChangesTask: PeriodicTask = {
  name: 'announce-ai-visit-changes',
  intervalMs: 5000,
  run: announceAiChanges,
};
