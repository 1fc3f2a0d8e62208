import { subDays } from 'date-fns';
import { and, eq, lt, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { followUpJobs } from '../../db/schema/follow-ups.ts';
import { listEnabledRules, type EnabledRule } from './enabled-rules.ts';
import { cancelScheduledJobs, isScheduled, PLANNED_COLUMNS, saveJobs } from './job-rows.ts';
import { planDelayedJob } from './timing.ts';

const CANCELLED_JOB_RETENTION_DAYS = 30;

/** Call for each staff or AI message, and never for a system message. */
export async function restartNoReplyJobs(
  database: Database,
  { businessId, chatId, now }: { businessId: string; chatId: string; now: Date },
): Promise<void> {
  const rules = await listEnabledRules(database, businessId);
  const jobs = rules
    .filter((rule) => rule.trigger === 'no_reply')
    .map((rule) => ({
      businessId,
      chatId,
      ruleId: rule.id,
      trigger: rule.trigger,
      triggeredAt: now,
      ...planDelayedJob(rule, now, now),
    }));
  if (jobs.length === 0) return;

  await database
    .insert(followUpJobs)
    .values(jobs)
    .onConflictDoUpdate({
      target: [followUpJobs.chatId, followUpJobs.ruleId],
      targetWhere: isScheduled,
      set: PLANNED_COLUMNS,
    });
}

/** Embed the result in the statement that stores a customer message. */
export function buildNoReplyCancellation(
  database: Database,
  chatId: string | SQLWrapper,
): SQLWrapper {
  return database
    .update(followUpJobs)
    .set({ state: 'cancelled', reason: 'customer_replied' })
    .where(and(eq(followUpJobs.chatId, chatId), eq(followUpJobs.trigger, 'no_reply'), isScheduled));
}

export async function cancelHiddenChatJobs(database: Database, chatId: string): Promise<void> {
  await cancelScheduledJobs(database, eq(followUpJobs.chatId, chatId), 'chat_hidden');
}

/** Recomputes when the rule's scheduled jobs are due. It creates none, so old chats get no message. */
export async function rescheduleNoReplyJobs(
  transaction: Database,
  rule: EnabledRule,
  now: Date,
): Promise<void> {
  const jobs = await transaction
    .select()
    .from(followUpJobs)
    .where(and(eq(followUpJobs.ruleId, rule.id), isScheduled))
    .for('update');
  await saveJobs(
    transaction,
    jobs.map((job) => ({ ...job, ...planDelayedJob(rule, job.triggeredAt, now) })),
  );
}

/** Each customer reply leaves a cancelled row, so these would otherwise outnumber all other jobs. */
export async function deleteOldCancelledJobs(database: Database, now: Date): Promise<void> {
  await database
    .delete(followUpJobs)
    .where(
      and(
        eq(followUpJobs.trigger, 'no_reply'),
        eq(followUpJobs.state, 'cancelled'),
        lt(followUpJobs.dueAt, subDays(now, CANCELLED_JOB_RETENTION_DAYS)),
      ),
    );
}
