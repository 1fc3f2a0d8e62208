import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { businesses } from '../../db/schema/businesses.ts';
import { defineJob } from '../../jobs/job.ts';
import type { PeriodicTask } from '../../jobs/periodic-task.ts';

/** Every table reaches `businesses` through cascading foreign keys. */
export const purgeBusinessJob = defineJob({
  name: 'purge-business',
  payloadSchema: z.object({ businessId: z.uuid() }),
  // The retries span about four days.
  maxAttempts: 25,
  async run({ database, fileStorage }, { businessId }) {
    await database.delete(businesses).where(eq(businesses.id, businessId));
    await fileStorage.deleteBusinessFiles(businessId);
  },
});

/** The queue keeps a job after its last attempt, and a payload can hold a business's data. */
export const deleteFailedJobsTask: PeriodicTask = {
  name: 'delete-failed-jobs',
  intervalMs: 3_600_000,
  async run({ database }) {
    await database.execute(sql`
      select graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs
        where attempts >= max_attempts and created_at < now() - interval '14 days'
      ))`);
  },
};
