import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { ConfigError } from '../src/config.ts';
import { runEntryPoint } from '../src/run-entry-point.ts';
import { dropDatabase, getDatabaseName, getDevDatabaseUrl, hasDatabase } from './database-admin.ts';
import { startDevServer } from './dev-server.ts';
import { getStateDirectory } from './state-directory.ts';

await runEntryPoint(async () => {
  const databaseUrl = getDevDatabaseUrl();
  const databaseName = getDatabaseName(databaseUrl);
  const stateDirectory = getStateDirectory(databaseUrl);
  if (!existsSync(stateDirectory) && (await hasDatabase(databaseUrl))) {
    throw new ConfigError(
      `The dev server of this checkout has not used the database "${databaseName}", so it was not dropped. Check DATABASE_URL, or run: dropdb ${databaseName}`,
    );
  }

  await dropDatabase(databaseUrl);
  await rm(stateDirectory, { recursive: true, force: true });
  const server = await startDevServer();
  await server.stop();
  console.log(`Seeded the database "${databaseName}" again.`);
});
