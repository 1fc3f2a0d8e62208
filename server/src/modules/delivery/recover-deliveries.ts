import { and, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';
import { addToDatabaseTime } from '../../db/queries.ts';
import { messages } from '../../db/schema/messages.ts';
import type { PeriodicTask } from '../../jobs/periodic-task.ts';
import { startDelivery } from './deliver-messages.ts';
import { failPendingMessages, isReadyToSend } from './send-state.ts';

export const failOverdueSendsTask: PeriodicTask = {
  name: 'fail-overdue-sends',
  intervalMs: 250,
  enforcesDeadline: true,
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
  },
};

/** Starts the retries that are due, and the sends that a killed process had not started. */
export const recoverDeliveriesTask: PeriodicTask = {
  name: 'recover-deliveries',
  intervalMs: 250,
  async run(dependencies) {
    const waitingChats = await dependencies.database
      .selectDistinct({ id: messages.chatId })
      .from(messages)
      .where(isReadyToSend);
    for (const chat of waitingChats) startDelivery(dependencies, chat.id);
  },
};
