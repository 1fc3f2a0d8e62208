import { EventEmitter } from 'node:events';
import { lt, sql } from 'drizzle-orm';
import {
  Logger as WorkerLogger,
  run,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type { Database } from '../db/database.ts';
import { addToDatabaseTime } from '../db/queries.ts';
import { workerPools } from '../db/schema/jobs.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Job } from './job.ts';
import { startRepeating, type Stoppable } from './periodic-task.ts';

const CONCURRENCY = 16;
const HEARTBEAT_INTERVAL_MS = 5_000;
const HEARTBEAT_TIMEOUT_MS = 25_000;

function createTask(dependencies: Dependencies, job: Job): Task {
  return async (payload, { job: { attempts, max_attempts: maxAttempts, run_at: runAt } }) => {
    dependencies.metrics.jobDelaySeconds.observe(
      { job: job.name },
      (Date.now() - runAt.getTime()) / 1000,
    );
    const isLastAttempt = attempts >= maxAttempts;
    try {
      await job.run(dependencies, job.payloadSchema.parse(payload), { isLastAttempt });
    } catch (error) {
      dependencies.logger[isLastAttempt ? 'error' : 'warn'](
        { err: error, job: job.name, attempts },
        'job failed',
      );
      // The queue would store the original message and keep an exhausted job's payload
      // indefinitely. Both can hold customer data.
      if (!isLastAttempt)
        throw new Error(`job ${job.name} failed on attempt ${attempts}`, { cause: error });
    }
  };
}

export function createWorkerOptions(dependencies: Dependencies, jobs: Job[]): RunnerOptions {
  return {
    pgPool: dependencies.pool,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => {
      dependencies.logger.debug({ workerLevel: level }, message);
    }),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(dependencies, job)])),
    parsedCronItems: [],
  };
}

async function recordHeartbeat(database: Database, poolId: string): Promise<void> {
  await database
    .insert(workerPools)
    .values({ id: poolId })
    .onConflictDoUpdate({ target: workerPools.id, set: { heartbeatAt: sql`now()` } });
}

// graphile-worker keeps the jobs of a killed process locked for 4 hours.
export async function unlockAbandonedJobs(database: Database): Promise<void> {
  await database.transaction(async (transaction) => {
    const deadPools = await transaction
      .delete(workerPools)
      .where(lt(workerPools.heartbeatAt, addToDatabaseTime(-HEARTBEAT_TIMEOUT_MS)))
      .returning();
    for (const { id } of deadPools) {
      await transaction.execute(sql`select graphile_worker.force_unlock_workers(array[${id}])`);
    }
  });
}

export async function startWorker(dependencies: Dependencies, jobs: Job[]): Promise<Stoppable> {
  const { database, logger } = dependencies;
  let heartbeat: Stoppable | undefined;
  const events: WorkerEvents = new EventEmitter();
  events.once('pool:create', ({ workerPool }) => {
    heartbeat = startRepeating(logger, 'worker-heartbeat', HEARTBEAT_INTERVAL_MS, async () => {
      await recordHeartbeat(database, workerPool.id);
      await unlockAbandonedJobs(database);
    });
  });

  const runner = await run({
    ...createWorkerOptions(dependencies, jobs),
    concurrency: CONCURRENCY,
    events,
  });
  return {
    async stop() {
      await runner.stop();
      await heartbeat?.stop();
    },
  };
}
