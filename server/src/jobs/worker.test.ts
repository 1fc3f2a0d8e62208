import { sql } from 'drizzle-orm';
import { expect, vi } from 'vitest';
import { z } from 'zod';
import { it } from '../../test/fixtures.ts';
import { workerPools } from '../db/schema/jobs.ts';
import { defineJob, enqueueJob } from './job.ts';
import { startWorker } from './worker.ts';

it('runs a job that a killed worker pool had locked', async ({ server }) => {
  const { database } = server;
  const run = vi.fn().mockResolvedValue(undefined);
  const job = defineJob({ name: 'test-job', payloadSchema: z.object({}), run });
  await enqueueJob(database, job, {});
  await database.execute(
    sql`update graphile_worker._private_jobs set locked_by = 'killed-pool', locked_at = now()`,
  );
  await database.insert(workerPools).values({ id: 'killed-pool', heartbeatAt: new Date(0) });

  const worker = startWorker(server.dependencies, [job]);

  await expect.poll(() => run).toHaveBeenCalledOnce();
  await worker.stop();
});
