import { EventEmitter, once } from 'node:events';
import {
  Logger as WorkerLogger,
  run,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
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

/** Resolves on `control`'s next "end" event. The pool's running jobs then finish in the background. */
async function runWorkerPool(
  dependencies: Dependencies,
  jobs: Job[],
  control: EventEmitter,
): Promise<void> {
  const hasEnded = once(control, 'end');
  const events: WorkerEvents = new EventEmitter();
  let heartbeat: Stoppable | undefined;
  events.once('pool:create', ({ workerPool }) => {
    heartbeat = startWorkerHeartbeat(dependencies, workerPool.id);
  });
  events.once('worker:getJob:error', ({ error }) => {
    dependencies.logger.warn({ err: error }, 'worker pool failed');
    control.emit('end');
  });

  const runner = await run({
    ...createWorkerOptions(dependencies, jobs),
    concurrency: CONCURRENCY,
    events,
  });
  await hasEnded;
  dependencies.backgroundTasks.start('stop-worker-pool', async () => {
    try {
      await runner.stop();
    } finally {
      await heartbeat?.stop();
    }
  });
}

/**
 * A pool that loses a connection may hold locks that it does not know of. It is replaced, so that
 * its heartbeat ends and those jobs are unlocked.
 */
export function startWorker(dependencies: Dependencies, jobs: Job[]): Stoppable {
  const { logger } = dependencies;
  const control = new EventEmitter();
  // graphile-worker does not await the query that records a job's result, so its failure arrives
  // here, and would otherwise end the process.
  const handleRejection = (error: unknown): void => {
    logger.error({ err: error }, 'unhandled rejection');
    control.emit('end');
  };
  process.on('unhandledRejection', handleRejection);

  const loop = startRepeating(logger, 'worker-pool', RESTART_DELAY_MS, () =>
    runWorkerPool(dependencies, jobs, control),
  );
  return {
    async stop() {
      control.emit('end');
      await loop.stop();
      process.off('unhandledRejection', handleRejection);
    },
  };
}
