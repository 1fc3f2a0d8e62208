import { randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/database-admin.ts';
import { migrateDatabase } from './migrate.ts';

it('migrates an empty database from two connections at once', async ({ onTestFinished }) => {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `foyer_test_${randomBytes(4).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));

  const results = await Promise.allSettled([
    migrateDatabase(databaseUrl),
    migrateDatabase(databaseUrl),
  ]);

  expect(results).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
});
