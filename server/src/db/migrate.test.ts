import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/database-admin.ts';
import { findSession } from '../modules/auth/sessions.ts';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from './migrate.ts';

const FIRST_RELEASE_MIGRATION_COUNT = 3;

const journalSchema = z.object({ entries: z.array(z.unknown()) });

async function createEmptyDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `foyer_test_${randomBytes(4).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

/** Creates a database with the first release's schema and the rows of test/first-release.sql. */
async function createFirstReleaseDatabase(): Promise<{ databaseUrl: string; client: pg.Client }> {
  const databaseUrl = await createEmptyDatabase();
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  onTestFinished(() => client.end());

  const migrationsFolder = await mkdtemp(path.join(tmpdir(), 'foyer-migrations-'));
  onTestFinished(() => rm(migrationsFolder, { recursive: true }));
  await cp(MIGRATIONS_DIRECTORY, migrationsFolder, { recursive: true });
  const journalPath = path.join(migrationsFolder, 'meta/_journal.json');
  const { entries } = journalSchema.parse(JSON.parse(await readFile(journalPath, 'utf8')));
  await writeFile(
    journalPath,
    JSON.stringify({ entries: entries.slice(0, FIRST_RELEASE_MIGRATION_COUNT) }),
  );
  await migrate(drizzle({ client }), { migrationsFolder });

  await client.query(
    await readFile(new URL('../../test/first-release.sql', import.meta.url), 'utf8'),
  );
  return { databaseUrl, client };
}

it('migrates an empty database from two connections at once', async () => {
  const databaseUrl = await createEmptyDatabase();

  const results = await Promise.allSettled([
    migrateDatabase(databaseUrl),
    migrateDatabase(databaseUrl),
  ]);

  expect(results).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
});

it('keeps the messages of the first release unchanged', async () => {
  const { databaseUrl, client } = await createFirstReleaseDatabase();
  const { rows: expectedRows } = await client.query('select * from messages order by sequence');

  await migrateDatabase(databaseUrl);

  const { rows } = await client.query('select * from messages order by sequence');
  expect(rows).toMatchObject(expectedRows);
});

it('indexes the messages of the first release for search', async () => {
  const { databaseUrl, client } = await createFirstReleaseDatabase();

  await migrateDatabase(databaseUrl);

  const { rows } = await client.query(
    `select body from messages
    where get_search_keys(business_id, search_text) @@ get_search_query(business_id, '予約')`,
  );
  expect(rows).toEqual([{ body: '明日の予約をお願いします' }]);
});

it('keeps a year-old session of the first release valid', async () => {
  const { databaseUrl, client } = await createFirstReleaseDatabase();

  await migrateDatabase(databaseUrl);

  const database = drizzle({ client, casing: 'snake_case' });
  expect(await findSession(database, 'Bearer first-release-token')).toMatchObject({
    userName: 'Nora',
  });
});

it('enqueues the CRM sync of a client that the first release imported', async () => {
  const { databaseUrl, client } = await createFirstReleaseDatabase();

  await migrateDatabase(databaseUrl);

  const { rows } = await client.query(
    `select name from crm_contact_syncs join customers on customers.id = customer_id
    where pending_change_count > 0`,
  );
  expect(rows).toEqual([{ name: 'Bea' }]);
});

it('enqueues no sync for a CRM that was disconnected in the first release', async () => {
  const { databaseUrl, client } = await createFirstReleaseDatabase();
  await client.query(`update integrations set status = 'disconnected'`);

  await migrateDatabase(databaseUrl);

  const { rows } = await client.query(
    'select * from crm_contact_syncs where pending_change_count > 0',
  );
  expect(rows).toEqual([]);
});
