import { fileURLToPath } from 'node:url';
import { getDatabaseName } from './database-admin.ts';

/** Holds the stored files, the fakes' state and the clock offset that belong to one database. */
export function getStateDirectory(databaseUrl: string): string {
  return fileURLToPath(
    new URL(`../.data/${encodeURIComponent(getDatabaseName(databaseUrl))}`, import.meta.url),
  );
}
