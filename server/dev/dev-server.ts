import { mkdir, rm } from 'node:fs/promises';
import { createServer as createHttpServer, type IncomingMessage } from 'node:http';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import cors from 'cors';
import express from 'express';
import { createAdapters } from '../src/adapters/index.ts';
import { parseConfig, type Config } from '../src/config.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { businesses } from '../src/db/schema/businesses.ts';
import { createDependencies } from '../src/dependencies.ts';
import { listenOnPort } from '../src/http/listen.ts';
import type { Stoppable } from '../src/jobs/periodic-task.ts';
import { createLogger } from '../src/logger.ts';
import { createServer } from '../src/server.ts';
import { createDevClock } from './clock.ts';
import { createDatabaseIfMissing, getDevDatabaseUrl, hasDatabase } from './database-admin.ts';
import { createDevAdapters, startFakes } from './fakes/index.ts';
import { seedDatabase } from './seed/index.ts';
import { DEV_SETTINGS } from './settings.ts';
import { createSimulatorRouter } from './simulator/router.ts';
import { getStateDirectory } from './state-directory.ts';

const FAKE_PAGES_PATH = '/fake-messengers';

interface DevServer extends Stoppable {
  config: Config;
  usesRealModel: boolean;
}

/** The address at which a phone on the same network reaches this machine. */
function getNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    'localhost'
  );
}

/** A browser cannot set a header on a WebSocket handshake, so the preview sends `?token=`. */
function moveTokenToHeader(request: IncomingMessage): void {
  const { pathname, searchParams } = new URL(request.url ?? '', 'http://localhost');
  const token = searchParams.get('token');
  if (token) request.headers.authorization = `Bearer ${token}`;
  request.url = pathname;
}

function readDevConfig(databaseUrl: string, stateDirectory: string): Config {
  return parseConfig({
    ...DEV_SETTINGS,
    HOST: '0.0.0.0',
    APP_URL: 'http://localhost:8081/',
    ...process.env,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `http://127.0.0.1:${process.env.PORT ?? '4000'}`,
    STORAGE_DIRECTORY: path.join(stateDirectory, 'files'),
  });
}

/** The production server with fakes handed in, behind the simulator and what a browser needs. */
export async function startDevServer(): Promise<DevServer> {
  const databaseUrl = getDevDatabaseUrl();
  const stateDirectory = getStateDirectory(databaseUrl);
  const config = readDevConfig(databaseUrl, stateDirectory);
  if (!(await hasDatabase(databaseUrl))) await rm(stateDirectory, { recursive: true, force: true });
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  await mkdir(stateDirectory, { recursive: true });

  const clock = createDevClock(path.join(stateDirectory, 'clock-offset'));
  const pagesHost = config.HOST === '0.0.0.0' ? getNetworkAddress() : config.HOST;
  const fakes = await startFakes({
    clock,
    stateDirectory,
    pagesUrl: `http://${pagesHost}:${config.PORT}${FAKE_PAGES_PATH}`,
  });
  const usesRealModel = Boolean(process.env.MODEL_BASE_URL);
  const adapters = createDevAdapters(config, fakes);
  if (usesRealModel) adapters.languageModel = createAdapters(config).languageModel;
  const dependencies = createDependencies({
    config,
    adapters,
    clock,
    logger: createLogger(config.LOG_LEVEL),
  });
  const context = { dependencies, fakes, clock };

  const httpServer = createHttpServer().on('upgrade', moveTokenToHeader);
  const server = await createServer(dependencies, httpServer);
  const devApp = express()
    .use(cors({ maxAge: 600 }))
    .use('/simulator', createSimulatorRouter(context))
    .use(FAKE_PAGES_PATH, fakes.messengers.pages)
    .use(server.app);
  await listenOnPort(httpServer.on('request', devApp), config.PORT, config.HOST);

  if ((await dependencies.database.$count(businesses)) === 0) await seedDatabase(context);
  server.startWorkers();

  return {
    config,
    usesRealModel,
    async stop() {
      await server.stop();
      await fakes.close();
    },
  };
}
