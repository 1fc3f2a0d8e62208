import { subMinutes } from 'date-fns';
import { and, eq, isNull, lt, lte, or, sql } from 'drizzle-orm';
import { chats } from '../../db/schema/chats.ts';
import type { PeriodicTask } from '../../jobs/periodic-task.ts';
import { notifyMembers } from '../notifications/notify-members.ts';

const HANDOFF_REMINDER_DELAY_MINUTES = 30;

/** Replies compare aiPausedUntil with the clock themselves. This task tells the open apps. */
export const expirePausesTask: PeriodicTask = {
  name: 'expire-pauses',
  intervalMs: 1000,
  async run({ database, clock, events }) {
    const resumedChats = await database
      .update(chats)
      .set({ aiPausedUntil: null })
      .where(lte(chats.aiPausedUntil, clock.now()))
      .returning({ id: chats.id, businessId: chats.businessId });
    for (const chat of resumedChats) events.publish({ type: 'chat.updated', ...chat });
  },
};

/**
 * New search keys wait in the index's pending list, which every search reads in full. Without this
 * task, the webhook whose message fills the list would have to merge it.
 */
export const mergeSearchKeysTask: PeriodicTask = {
  name: 'merge-search-keys',
  intervalMs: 2000,
  async run({ database }) {
    await database.execute(sql`select gin_clean_pending_list('messages_search_index')`);
  },
};

export const remindOfHandoffsTask: PeriodicTask = {
  name: 'remind-of-handoffs',
  intervalMs: 15_000,
  async run({ database, clock }) {
    const now = clock.now();
    await database.transaction(async (transaction) => {
      const waitingChats = await transaction
        .update(chats)
        .set({ handoffRemindedAt: now })
        .where(
          and(
            eq(chats.needsHuman, true),
            lte(chats.handedOffAt, subMinutes(now, HANDOFF_REMINDER_DELAY_MINUTES)),
            or(isNull(chats.handoffRemindedAt), lt(chats.handoffRemindedAt, chats.handedOffAt)),
          ),
        )
        .returning({ chatId: chats.id, businessId: chats.businessId });
      for (const chat of waitingChats) {
        await notifyMembers(transaction, { event: 'handoff_reminder', ...chat });
      }
    });
  },
};
