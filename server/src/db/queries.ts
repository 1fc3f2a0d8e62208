import { DrizzleQueryError, sql, type Placeholder, type SQL } from 'drizzle-orm';
import pg from 'pg';
import { getConnection, type Database } from './database.ts';

/**
 * Builds a query once per pool or connection, because building it costs more CPU time than
 * running it. Call the result as `getQuery(database).execute({ ...placeholderValues })`.
 */
export function definePreparedQuery<Query>(
  buildQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (database) => {
    const connection = getConnection(database);
    const query = queries.get(connection) ?? buildQuery(connection);
    queries.set(connection, query);
    return query;
  };
}

/** Returns the row of a statement that always yields one, such as an unconditional insert. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`expected 1 row, received ${rows.length}`);
  }
  return row;
}

/** Database time plus offsetMs, which may be negative. */
export function addToDatabaseTime(offsetMs: number | Placeholder): SQL {
  return sql`(now() + ${offsetMs} * interval '1 millisecond')`;
}

/**
 * Selecting this lets a statement commit without waiting for the disk. Use it only outside a
 * transaction, for a write that may be lost in a database crash; any later commit flushes it.
 */
export const commitAsynchronously = sql`set_config('synchronous_commit', 'off', true)`;

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.constraint === constraintName
  );
}
