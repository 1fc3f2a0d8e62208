import { and, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';
import { addToDatabaseTime } from '../../db/queries.ts';
import { messages } from '../../db/schema/messages.ts';
import type { PeriodicTask } from '../../jobs/periodic-task.ts';
import { startDelivery } from './deliver-messages.ts';
import { failPendingMessages, isReadyToSend } from './send-state.ts';

/** Fails sends that have run out of time, and starts due retries and sends that a crash left behind. */
export const recoverDeliveriesTask: PeriodicTask = {
  name: 'recover-deliveries',
  intervalMs: 250,
  async run(dependencies) {
    const isPastDeadline = lte(messages.sendDeadline, sql`now()`);
    const isAbandoned = lte(
      messages.sendStartedAt,
      addToDatabaseTime(-dependencies.settings.timing.sendTimeoutMs),
    );
    await failPendingMessages(
      dependencies,
      and(isNull(messages.sendStartedAt), isPastDeadline),
      'expired',
    );
    await failPendingMessages(
      dependencies,
      and(isNotNull(messages.sendStartedAt), or(isPastDeadline, isAbandoned)),
      'unknown_outcome',
    );

    const waitingChats = await dependencies.database
      .selectDistinct({ id: messages.chatId })
      .from(messages)
      .where(isReadyToSend);
    for (const chat of waitingChats) startDelivery(dependencies, chat.id);
  },
};
