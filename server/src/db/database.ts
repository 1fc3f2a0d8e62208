import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** The connection pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export function createPool(connectionString: string, maxSize: number, logger: Logger): pg.Pool {
  // JIT compilation takes longer than any of our queries.
  const pool = new pg.Pool({ connectionString, max: maxSize, options: '-c jit=off' });
  // A dropped connection emits 'error', which ends the process unless there is a listener.
  const logConnectionError = (error: Error): void => {
    logger.warn({ err: error }, 'database connection failed');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(client: pg.Pool | pg.Client): Database {
  return drizzle({ client, casing: 'snake_case' });
}
