import { mkdtemp, rm } from 'node:fs/promises';
import { createServer as createHttpServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import type { AdjustableClock } from '../dev/clock.ts';
import type { DevContext } from '../dev/context.ts';
import { createDevAdapters, startFakes } from '../dev/fakes/index.ts';
import { DEV_SETTINGS } from '../dev/settings.ts';
import { parseConfig } from '../src/config.ts';
import type { Database } from '../src/db/database.ts';
import { createDependencies } from '../src/dependencies.ts';
import { listenOnPort } from '../src/http/listen.ts';
import type { PeriodicTask, Stoppable } from '../src/jobs/periodic-task.ts';
import { createTaskList, createWorkerOptions } from '../src/jobs/worker.ts';
import { createLogger } from '../src/logger.ts';
import { jobs, periodicTasks } from '../src/modules/index.ts';
import { createServer } from '../src/server.ts';

/** A Thursday. A new business is in the UTC time zone. */
export const TEST_START_TIME = new Date('2027-01-14T12:00:00Z');

export interface TestServer extends DevContext, Stoppable {
  url: string;
  database: Database;
  logLines: string[];
  /** Resolves when no background task is running and no job is due. */
  runPendingJobs(): Promise<void>;
  /** Makes the jobs that are waiting for a retry due, and runs them. */
  retryFailedJobs(): Promise<void>;
  /** Runs each given task once (all of them by default), and then the work that it starts. */
  runPeriodicTasks(tasks?: PeriodicTask[]): Promise<void>;
}

function createStoppedClock(): AdjustableClock {
  let currentTime = TEST_START_TIME;
  return {
    now: () => new Date(currentTime),
    setTime(time) {
      currentTime = time;
    },
  };
}

/** The real server on a free port, with fakes, a stopped clock and no running workers. */
export async function startTestServer(databaseUrl: string): Promise<TestServer> {
  const httpServer = createHttpServer();
  const url = `http://127.0.0.1:${await listenOnPort(httpServer, 0, '127.0.0.1')}`;
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'foyer-test-'));
  const config = parseConfig({
    ...DEV_SETTINGS,
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '8',
    PUBLIC_URL: url,
    STORAGE_DIRECTORY: storageDirectory,
  });
  const clock = createStoppedClock();
  const fakes = await startFakes({ clock });
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const dependencies = createDependencies({
    config,
    adapters: createDevAdapters(config, fakes),
    clock,
    logger,
  });
  const { database, backgroundTasks } = dependencies;
  const server = await createServer(dependencies, httpServer);
  httpServer.on('request', server.app);

  // Counts locked jobs too, because runOnce resolves before it has recorded their results.
  async function hasDueJobs(): Promise<boolean> {
    const { rowCount } = await database.execute(
      sql`select from graphile_worker.jobs where run_at <= now()`,
    );
    return rowCount !== 0;
  }

  async function runPendingJobs(): Promise<void> {
    await backgroundTasks.waitUntilIdle();
    while (await hasDueJobs()) {
      await runOnce(
        { ...createWorkerOptions(dependencies), pgPool: dependencies.pool },
        createTaskList(dependencies, jobs),
      );
      await backgroundTasks.waitUntilIdle();
    }
  }

  return {
    url,
    dependencies,
    database,
    clock,
    fakes,
    logLines,
    runPendingJobs,
    async retryFailedJobs() {
      await database.execute(
        sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`,
      );
      await runPendingJobs();
    },
    async runPeriodicTasks(tasks = periodicTasks) {
      for (const task of tasks) {
        await task.run(dependencies);
        await runPendingJobs();
      }
    },
    async stop() {
      await server.stop();
      await fakes.close();
      await rm(storageDirectory, { recursive: true });
    },
  };
}
