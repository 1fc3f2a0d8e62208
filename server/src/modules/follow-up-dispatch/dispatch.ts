import { and, inArray, isNull, lt, lte, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { addToDatabaseTime } from '../../db/queries.ts';
import { followUpJobs, followUpTrigger } from '../../db/schema/follow-ups.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineJob, enqueueJob } from '../../jobs/job.ts';
import { refreshVisit } from '../booking/refresh-visit.ts';
import { isScheduled } from '../follow-ups/job-rows.ts';
import { publishFollowUpChange } from '../follow-ups/reschedule.ts';
import { findDueJob } from './due-job.ts';
import { sendFollowUp } from './send-follow-up.ts';

const MAX_BATCH_SIZE = 500;

/** A follow-up that is still scheduled this long after it was enqueued is enqueued again. */
const REENQUEUE_DELAY_MS = 120_000;

export const sendFollowUpJob = defineJob({
  name: 'send-follow-up',
  payloadSchema: z.object({
    followUpJobId: z.uuid(),
    trigger: z.enum(followUpTrigger.enumValues),
    visitId: z.uuid().nullable(),
  }),
  maxAttempts: 3,
  async run(dependencies, { followUpJobId, trigger, visitId }) {
    const { database, clock, events } = dependencies;
    // A change in the booking system since the last sync moves or cancels the job here.
    if (trigger === 'reminder' && visitId) await refreshVisit(dependencies, visitId);

    const dueJob = await findDueJob(database, followUpJobId, clock.now());
    if (!dueJob) return;
    await sendFollowUp(dependencies, dueJob);
    publishFollowUpChange(events, dueJob.job.businessId);
  },
});

export async function enqueueDueFollowUps({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): Promise<void> {
  const isUnclaimed = or(
    isNull(followUpJobs.enqueuedAt),
    lt(followUpJobs.enqueuedAt, addToDatabaseTime(-REENQUEUE_DELAY_MS)),
  );

  await database.transaction(async (transaction) => {
    const dueJobIds = transaction
      .select({ id: followUpJobs.id })
      .from(followUpJobs)
      .where(and(isScheduled, lte(followUpJobs.dueAt, clock.now()), isUnclaimed))
      .orderBy(followUpJobs.dueAt)
      .limit(MAX_BATCH_SIZE)
      .for('update', { skipLocked: true });
    const payloads = await transaction
      .update(followUpJobs)
      .set({ enqueuedAt: sql`now()` })
      .where(inArray(followUpJobs.id, dueJobIds))
      .returning({
        followUpJobId: followUpJobs.id,
        trigger: followUpJobs.trigger,
        visitId: followUpJobs.visitId,
      });
    for (const payload of payloads) {
      await enqueueJob(transaction, sendFollowUpJob, payload);
    }
  });
}
