import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createAdapters } from './adapters/index.ts';
import { systemClock } from './clock.ts';
import { parseConfig } from './config.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createDependencies } from './dependencies.ts';
import { listenOnPort } from './http/listen.ts';
import { createMetricsServer } from './http/metrics-server.ts';
import { createLogger } from './logger.ts';
import { runEntryPoint } from './run-entry-point.ts';
import { createServer } from './server.ts';

// Longer than the usual 60 s of a reverse proxy, which would otherwise reuse a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  await migrateDatabase(config.DATABASE_URL);

  const dependencies = createDependencies({
    config,
    adapters: createAdapters(config),
    clock: systemClock,
    logger,
  });
  const httpServer = createHttpServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
  const server = await createServer(dependencies, httpServer);
  httpServer.on('request', server.app);
  server.startWorkers();
  if (config.METRICS_PORT !== undefined) {
    await listenOnPort(
      createMetricsServer(dependencies.metrics.registry),
      config.METRICS_PORT,
      config.METRICS_HOST,
    );
  }
  const port = await listenOnPort(httpServer, config.PORT, config.HOST);
  logger.info({ host: config.HOST, port }, 'server started');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('server stopping');
  await server.stop();
}

await runEntryPoint(runServer);
