// Starts the dev server for the acceptance tests, on a database that is recreated for each run.
import { runEntryPoint } from '../src/run-entry-point.ts';
import { dropDatabase, getDevDatabaseUrl, replaceDatabaseName } from './database-admin.ts';
import { startDevServer } from './dev-server.ts';

await runEntryPoint(async () => {
  process.env.DATABASE_URL = replaceDatabaseName(getDevDatabaseUrl(), 'foyer_e2e');
  // The tests expect the fake model's replies.
  delete process.env.MODEL_BASE_URL;

  await dropDatabase(process.env.DATABASE_URL);
  const { config } = await startDevServer();
  console.log(`Ready on port ${config.PORT}`);
});
