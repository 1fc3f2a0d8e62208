import { and, sql, type SQL } from 'drizzle-orm';
import { splitIntoBatches } from '../../batches.ts';
import type { Database } from '../../db/database.ts';
import { followUpJobs, type FollowUpReason } from '../../db/schema/follow-ups.ts';

export type JobValues = typeof followUpJobs.$inferInsert;

// A literal instead of a parameter, so that it matches the predicate of the partial indexes.
export const isScheduled = sql`${followUpJobs.state} = 'scheduled'`;

/** In an upsert, copies the planned columns from the proposed row. */
export const PLANNED_COLUMNS = {
  triggeredAt: sql`excluded.triggered_at`,
  visitStartsAt: sql`excluded.visit_starts_at`,
  dueAt: sql`excluded.due_at`,
  state: sql`excluded.state`,
  reason: sql`excluded.reason`,
  enqueuedAt: null,
};

/** Inserts the jobs that have no `id`, and updates the plan of the others. */
export async function saveJobs(database: Database, jobs: JobValues[]): Promise<void> {
  for (const batch of splitIntoBatches(jobs)) {
    await database
      .insert(followUpJobs)
      .values(batch)
      .onConflictDoUpdate({ target: followUpJobs.id, set: PLANNED_COLUMNS });
  }
}

export async function cancelScheduledJobs(
  database: Database,
  condition: SQL,
  reason: FollowUpReason,
): Promise<void> {
  await database
    .update(followUpJobs)
    .set({ state: 'cancelled', reason })
    .where(and(isScheduled, condition));
}
