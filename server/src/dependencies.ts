import type pg from 'pg';
import type { Logger } from 'pino';
import type { Adapters } from './adapters/index.ts';
import { createCipher, type Cipher } from './cipher.ts';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import { createDatabase, createPool, type Database } from './db/database.ts';
import { createBackgroundTasks, type BackgroundTasks } from './jobs/background-tasks.ts';
import { createGroupedQueue, type GroupedQueue } from './jobs/grouped-queue.ts';
import { createMetrics, type Metrics } from './metrics.ts';
import { createEventPublisher, type EventPublisher } from './realtime/event-bus.ts';
import { createSettings, type Settings } from './settings.ts';

/** Routes and jobs receive all of this. A service function picks the members that it uses. */
export interface Dependencies extends Adapters {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  metrics: Metrics;
  cipher: Cipher;
  pool: pg.Pool;
  database: Database;
  events: EventPublisher;
  backgroundTasks: BackgroundTasks;
  /** Limits the replies in progress per business. */
  replyQueue: GroupedQueue;
}

/** What an entry point supplies. */
interface Environment {
  config: Config;
  adapters: Adapters;
  clock: Clock;
  logger: Logger;
}

export function createDependencies({ config, adapters, clock, logger }: Environment): Dependencies {
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  const database = createDatabase(pool);
  const backgroundTasks = createBackgroundTasks(logger);
  return {
    ...adapters,
    settings: createSettings(config),
    clock,
    logger,
    metrics: createMetrics(),
    cipher: createCipher(config.ENCRYPTION_KEY),
    pool,
    database,
    events: createEventPublisher(database, backgroundTasks),
    backgroundTasks,
    replyQueue: createGroupedQueue(config.REPLY_CONCURRENCY_PER_BUSINESS),
  };
}
