import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** The connection pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export function createPool(connectionString: string, maxSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: maxSize,
    // Closing an idle connection would discard its prepared statements.
    idleTimeoutMillis: 0,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // These keep an unreachable database or a frozen process's locks from blocking a task forever.
    connectionTimeoutMillis: 30_000,
    idle_in_transaction_session_timeout: 30_000,
    // JIT compilation takes longer than any of our queries.
    options: '-c jit=off',
  });
  // A dropped connection emits 'error', which ends the process unless there is a listener.
  const logConnectionError = (error: Error): void => {
    logger.warn({ err: error }, 'database connection failed');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

const databasesByClient = new WeakMap<pg.Pool | pg.PoolClient, Database>();
const connectionsByTransaction = new WeakMap<Database, Database>();

function wrapClient(client: pg.Pool | pg.PoolClient): Database {
  const database = databasesByClient.get(client) ?? drizzle({ client, casing: 'snake_case' });
  databasesByClient.set(client, database);
  return database;
}

/** For a transaction, returns its connection, which outlives it. Returns any other Database as is. */
export function getConnection(database: Database): Database {
  return connectionsByTransaction.get(database) ?? database;
}

export function createDatabase(pool: pg.Pool): Database {
  const database = wrapClient(pool);
  // Drizzle 0.45 does not release a pooled connection whose BEGIN fails, so dropped connections
  // would exhaust the pool.
  database.transaction = async (run, config) => {
    const client = await pool.connect();
    const connection = wrapClient(client);
    try {
      return await connection.transaction((transaction) => {
        connectionsByTransaction.set(transaction, connection);
        return run(transaction);
      }, config);
    } finally {
      client.release();
    }
  };
  return database;
}
