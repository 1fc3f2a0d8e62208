import { EventEmitter, once } from 'node:events';
import { sql } from 'drizzle-orm';
import { describe, expect, vi } from 'vitest';
import { z } from 'zod';
import { it as baseIt } from '../../test/fixtures.ts';
import type { TestServer } from '../../test/test-server.ts';
import { workerPools } from '../db/schema/jobs.ts';
import { defineJob, enqueueJob, type Job } from './job.ts';
import type { Stoppable } from './periodic-task.ts';
import { startWorker } from './worker.ts';

const it = baseIt.extend<{ startTestWorker: (jobs: Job[]) => Stoppable }>({
  startTestWorker: async ({ server }, use) => {
    await server.database.delete(workerPools);
    const workers: Stoppable[] = [];
    await use((jobs) => {
      const worker = startWorker(server.dependencies, jobs);
      workers.push(worker);
      return worker;
    });
    await Promise.all(workers.map((worker) => worker.stop()));
  },
});

async function enqueueTestJob({ database }: TestServer, name: string) {
  const run = vi.fn<Job['run']>().mockResolvedValue();
  const job = defineJob({ name, payloadSchema: z.unknown(), run });
  await enqueueJob(database, job, {});
  return { ...job, run };
}

/** The job's first attempt runs until `finish` is called. */
async function enqueueHeldJob(server: TestServer, name: string) {
  const job = await enqueueTestJob(server, name);
  const emitter = new EventEmitter();
  const finishEvent = once(emitter, 'finish');
  job.run.mockImplementationOnce(async () => {
    await finishEvent;
  });
  return { ...job, finish: () => emitter.emit('finish') };
}

async function lockJobs({ database }: TestServer, poolId: string) {
  await database.execute(
    sql`update graphile_worker._private_jobs set locked_by = ${poolId}, locked_at = now()`,
  );
}

function countJobs({ database }: TestServer, name: string) {
  return database.$count(sql`graphile_worker.jobs`, sql`task_identifier = ${name}`);
}

async function expireLockOwnerHeartbeats({ database }: TestServer) {
  await database
    .update(workerPools)
    .set({ heartbeatAt: new Date(0) })
    .where(sql`${workerPools.id} in (select locked_by from graphile_worker.jobs)`);
}

/** Locks the job's row, so that the query that stores its result waits, and ends that connection. */
async function dropResultConnection(
  { database }: TestServer,
  job: Awaited<ReturnType<typeof enqueueHeldJob>>,
) {
  await expect.poll(() => job.run).toHaveBeenCalledOnce();
  await database.transaction(async (transaction) => {
    await transaction.execute(sql`
      select from graphile_worker._private_jobs
      where id in (select id from graphile_worker.jobs where task_identifier = ${job.name})
      for update`);
    job.finish();
    const terminateWaitingQuery = sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    await expect.poll(async () => (await database.execute(terminateWaitingQuery)).rowCount).toBe(1);
  });
}

it('runs a job that a killed worker pool had locked', async ({ server, startTestWorker }) => {
  const job = await enqueueTestJob(server, 'test-job');
  await lockJobs(server, 'killed-pool');
  await server.database.insert(workerPools).values({ id: 'killed-pool', heartbeatAt: new Date(0) });

  startTestWorker([job]);

  await expect.poll(() => job.run).toHaveBeenCalledOnce();
});

it('runs a job whose pool was killed before its first heartbeat', async ({
  server,
  startTestWorker,
}) => {
  const job = await enqueueTestJob(server, 'test-job');
  await lockJobs(server, 'killed-pool');

  startTestWorker([job]);
  await expect.poll(() => server.database.$count(workerPools)).toBe(2);
  await expireLockOwnerHeartbeats(server);

  await expect.poll(() => job.run).toHaveBeenCalledOnce();
});

describe('after a connection drops while a result is stored', () => {
  it('runs that job again', async ({ server, startTestWorker }) => {
    const job = await enqueueHeldJob(server, 'test-job');
    startTestWorker([job]);

    await dropResultConnection(server, job);
    await expect.poll(() => server.database.$count(workerPools)).toBe(2);
    await expireLockOwnerHeartbeats(server);

    await expect.poll(() => job.run).toHaveBeenCalledTimes(2);
  });

  it('runs new jobs while one of the failed pool is running', async ({
    server,
    startTestWorker,
  }) => {
    const job = await enqueueHeldJob(server, 'test-job');
    const slowJob = await enqueueHeldJob(server, 'slow-job');
    startTestWorker([job, slowJob]);
    await expect.poll(() => slowJob.run).toHaveBeenCalledOnce();
    await dropResultConnection(server, job);

    await enqueueJob(server.database, job, {});

    await expect.poll(() => job.run).toHaveBeenCalledTimes(2);
    slowJob.finish();
  });

  it('stops when the jobs of the failed pool have finished', async ({
    server,
    startTestWorker,
  }) => {
    const job = await enqueueHeldJob(server, 'test-job');
    // graphile-worker's own shutdown hangs from the third later result on.
    const slowJobs = await Promise.all(
      ['slow-1', 'slow-2', 'slow-3'].map((name) => enqueueHeldJob(server, name)),
    );
    const worker = startTestWorker([job, ...slowJobs]);
    for (const { run } of slowJobs) await expect.poll(() => run).toHaveBeenCalledOnce();
    await dropResultConnection(server, job);

    for (const slowJob of slowJobs) {
      slowJob.finish();
      await expect.poll(() => countJobs(server, slowJob.name)).toBe(0);
    }
    await worker.stop();

    await expect(server.dependencies.backgroundTasks.waitUntilIdle()).resolves.toBeUndefined();
  });
});
