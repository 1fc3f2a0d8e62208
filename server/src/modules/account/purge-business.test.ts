import { sql } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { SAMPLE_FILES } from '../../../dev/samples/index.ts';
import { seedDatabase } from '../../../dev/seed/index.ts';
import { OWNER_EMAIL, TEST_PASSWORD } from '../../../dev/seed/salon.ts';
import { it } from '../../../test/fixtures.ts';
import { createApiClient } from '../../../test/members.ts';
import { sendStaffMessage, uploadFile } from '../../../test/messages.ts';
import type { TestServer } from '../../../test/test-server.ts';
import { files } from '../../db/schema/files.ts';
import { newSessionSchema } from '../auth/schemas.ts';

/** The tables whose rows belong to no business. */
const SHARED_TABLE_NAMES = ['rate_limits', 'worker_pools'];

async function listBusinessTableNames({ database }: TestServer): Promise<string[]> {
  const { rows } = await database.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  return rows
    .map(({ name }) => name)
    .filter((name) => !SHARED_TABLE_NAMES.includes(name))
    .sort();
}

async function dumpBusinessTables(server: TestServer): Promise<Record<string, unknown[]>> {
  const rowsByTable: Record<string, unknown[]> = {};
  for (const name of await listBusinessTableNames(server)) {
    const { rows } = await server.database.execute(
      sql`select item::text from ${sql.identifier(name)} item order by 1`,
    );
    rowsByTable[name] = rows;
  }
  return rowsByTable;
}

async function deleteSeededSalon(server: TestServer): Promise<void> {
  const response = await createApiClient(server)
    .post('/auth/signin')
    .send({ email: OWNER_EMAIL, password: TEST_PASSWORD });
  const { token } = newSessionSchema.parse(response.body);
  await createApiClient(server, token)
    .delete('/account')
    .send({ password: TEST_PASSWORD })
    .expect(204);
  await server.runPendingJobs();
}

describe('purging a deleted business', () => {
  it('reaches every table through cascading, non-null foreign keys', async ({ server }) => {
    const { rows } = await server.database.execute<{ name: string }>(sql`
      with recursive reached(table_id) as (
        select 'businesses'::regclass::oid
        union
        select conrelid from pg_constraint
        join reached on confrelid = table_id
        join pg_attribute on attrelid = conrelid and attnum = conkey[1]
        where confdeltype = 'c' and attnotnull
      )
      select table_id::regclass::text as name from reached`);

    expect(rows.map(({ name }) => name).sort()).toEqual(await listBusinessTableNames(server));
  });

  it('leaves exactly the rows of the other business in every table', async ({
    server,
    staff,
    chat,
  }) => {
    await chat.postCustomerMessage('Are you open today?');
    await sendStaffMessage(server, staff, chat);
    const expectedRows = await dumpBusinessTables(server);
    await seedDatabase(server);

    await deleteSeededSalon(server);

    expect(await dumpBusinessTables(server)).toEqual(expectedRows);
  });

  it('leaves no job in the queue', async ({ server }) => {
    await seedDatabase(server);

    await deleteSeededSalon(server);

    const { rows } = await server.database.execute(
      sql`select task_identifier, last_error from graphile_worker.jobs`,
    );
    expect(rows).toEqual([]);
  });

  it('deletes the content of its files', async ({ server }) => {
    await seedDatabase(server);
    const storedFiles = await server.database.select().from(files);

    await deleteSeededSalon(server);

    const results = await Promise.allSettled(
      storedFiles.map(({ path }) => server.dependencies.fileStorage.openFile(path)),
    );
    expect(new Set(results.map(({ status }) => status))).toEqual(new Set(['rejected']));
  });

  it('keeps the files of the other business', async ({ server, owner }) => {
    const fileId = await uploadFile(owner, SAMPLE_FILES.image);
    await seedDatabase(server);

    await deleteSeededSalon(server);

    await owner.api.get(`/files/${fileId}`).expect(200);
  });
});
