import type { Server as HttpServer } from 'node:http';
import type { Express } from 'express';
import { createDatabase, createPool } from './db/database.ts';
import type { Dependencies } from './dependencies.ts';
import { createApp } from './http/app.ts';
import { closeHttpServer } from './http/listen.ts';
import { createRouter } from './http/router.ts';
import type { FindSession } from './http/session.ts';
import { startRepeating, type Stoppable } from './jobs/periodic-task.ts';
import { startWorker } from './jobs/worker.ts';
import { findSession } from './modules/auth/sessions.ts';
import { HANDOFF_CONCURRENCY } from './modules/handoffs/hand-off-chat.ts';
import { jobs, modules, periodicTasks, routes } from './modules/index.ts';
import { loadServerEvent } from './modules/server-events.ts';
import { startSocketServer } from './realtime/socket-server.ts';

export interface Server extends Stoppable {
  /** The entry point passes the HTTP server's requests to it. */
  app: Express;
  /** Starts the job worker and the periodic tasks. Tests run them on demand instead. */
  startWorkers(): void;
}

/** Assembles the server for the production entry, the dev entry and the tests. */
export async function createServer(
  dependencies: Dependencies,
  httpServer: HttpServer,
): Promise<Server> {
  const { database, pool, settings, logger, backgroundTasks } = dependencies;
  const findRequestSession: FindSession = (authorizationHeader) =>
    findSession(database, authorizationHeader);
  const socketServer = await startSocketServer(dependencies, httpServer, {
    findSession: findRequestSession,
    loadFrame: (event) => loadServerEvent(dependencies, event),
  });
  const deadlinePool = createPool(settings.databaseUrl, HANDOFF_CONCURRENCY, logger);
  const deadlineDependencies = { ...dependencies, database: createDatabase(deadlinePool) };
  const workers: Stoppable[] = [];

  return {
    app: createApp(dependencies, [
      ...modules.flatMap((module) => module.createRouter?.(dependencies) ?? []),
      createRouter(dependencies, routes, findRequestSession),
    ]),
    startWorkers() {
      workers.push(startWorker(dependencies, jobs));
      for (const task of periodicTasks) {
        const taskDependencies = task.enforcesDeadline ? deadlineDependencies : dependencies;
        workers.push(
          startRepeating(logger, task.name, task.intervalMs, () => task.run(taskDependencies)),
        );
      }
    },
    async stop() {
      await Promise.all([closeHttpServer(httpServer), socketServer.stop()]);
      // Replies in progress finish while the periodic tasks still enforce their deadlines.
      await backgroundTasks.waitForCurrentTasks();
      await Promise.all(workers.map((worker) => worker.stop()));
      await backgroundTasks.waitUntilIdle();
      await Promise.all([pool.end(), deadlinePool.end()]);
    },
  };
}
