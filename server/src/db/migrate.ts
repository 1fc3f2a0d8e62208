import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import pg from 'pg';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

async function assertUnicodeLocale(client: pg.Client): Promise<void> {
  const { rowCount } = await client.query(`select where cardinality(show_trgm('мария')) > 0`);
  if (rowCount === 0) {
    throw new Error(
      "the database at DATABASE_URL cannot index non-Latin text; create it with ENCODING 'UTF8' and a UTF-8 locale such as C.UTF-8",
    );
  }
}

/** Applies our migrations and the job queue's. Processes that start together take turns. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('foyer_migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await assertUnicodeLocale(client);
    await runMigrations({ connectionString, logger: new Logger(() => () => undefined) });
  } finally {
    await client.end();
  }
}
