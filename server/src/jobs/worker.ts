import { EventEmitter, once } from 'node:events';
import {
  Logger as WorkerLogger,
  runTaskList,
  type Task,
  type TaskList,
  type WorkerEvents,
  type WorkerPoolOptions,
} from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import type { Job } from './job.ts';
import { startRepeating, type Stoppable } from './periodic-task.ts';
import { startWorkerHeartbeat } from './worker-heartbeat.ts';

const CONCURRENCY = 16;
const RESTART_DELAY_MS = 500;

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
      if (!isLastAttempt) {
        throw new Error(`job ${job.name} failed on attempt ${attempts}`, { cause: error });
      }
    }
  };
}

export function createTaskList(dependencies: Dependencies, jobs: Job[]): TaskList {
  return Object.fromEntries(jobs.map((job) => [job.name, createTask(dependencies, job)]));
}

export function createWorkerOptions({ logger }: Pick<Dependencies, 'logger'>): WorkerPoolOptions {
  return {
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => {
      logger.debug({ workerLevel: level }, message);
    }),
  };
}

interface RunningWorkerPool extends Stoppable {
  /** Resolves when a query that locks a job or stores its result fails. */
  failure: Promise<unknown>;
}

function startWorkerPool(dependencies: Dependencies, jobs: Job[]): RunningWorkerPool {
  const events: WorkerEvents = new EventEmitter();
  const logFailure = ({ error }: { error: unknown }): void => {
    dependencies.logger.warn({ err: error }, 'worker pool failed');
  };
  events.once('worker:getJob:error', logFailure).once('pool:fatalError', logFailure);
  const lockFailure = once(events, 'worker:getJob:error');
  const resultFailure = once(events, 'pool:fatalError');
  const lastJobEnd = once(events, 'pool:gracefulShutdown:complete');
  const workerPool = runTaskList(
    {
      ...createWorkerOptions(dependencies),
      concurrency: CONCURRENCY,
      events,
      // Without batching, a failure to store a result is an unhandled rejection, not an event.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    },
    createTaskList(dependencies, jobs),
    dependencies.pool,
  );
  const heartbeat = startWorkerHeartbeat(dependencies, workerPool.id);

  return {
    failure: Promise.race([lockFailure, resultFailure]),
    async stop() {
      try {
        // After a resultFailure, graphile-worker 0.17 miscounts its batches, and gracefulShutdown
        // may never resolve.
        await Promise.race([
          workerPool.gracefulShutdown(),
          Promise.all([resultFailure, lastJobEnd]),
        ]);
      } finally {
        await heartbeat.stop();
      }
    },
  };
}

/**
 * A pool whose query fails may hold the lock of a job that it is not running. It is replaced, so
 * that its heartbeat ends and that job is unlocked. Its running jobs finish in the background.
 */
export function startWorker(dependencies: Dependencies, jobs: Job[]): Stoppable {
  const { pool, logger, backgroundTasks } = dependencies;
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');

  const loop = startRepeating(logger, 'worker-pool', RESTART_DELAY_MS, async () => {
    // While the database is down, this fails once instead of once per worker.
    await pool.query('select');
    const workerPool = startWorkerPool(dependencies, jobs);
    await Promise.race([workerPool.failure, stopRequest]);
    backgroundTasks.start('stop-worker-pool', () => workerPool.stop());
  });
  return {
    stop() {
      stopController.abort();
      return loop.stop();
    },
  };
}
