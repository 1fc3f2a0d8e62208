import { pgTable, text } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns.ts';

/** One heartbeat per running job worker pool, so that a killed pool's jobs can be unlocked. */
export const workerPools = pgTable('worker_pools', {
  id: text().primaryKey(),
  heartbeatAt: createTimestampColumn().notNull().defaultNow(),
});
