import { expect } from 'vitest';
import { it } from '../../test/fixtures.ts';
import { createLogger } from '../logger.ts';
import { createDatabase, createPool } from './database.ts';

it('releases a connection that drops before its transaction begins', async ({ databaseUrl }) => {
  const pool = createPool(databaseUrl, 1, createLogger('silent'));
  pool.once('acquire', (client) => {
    client.query('select pg_terminate_backend(pg_backend_pid())').catch(() => undefined);
  });

  await Promise.allSettled([createDatabase(pool).transaction(() => Promise.resolve())]);

  expect(pool.totalCount).toBe(0);
});
