import { subDays } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';
import { and, eq, lt, notExists, type SQL } from 'drizzle-orm';
import { customers } from '../../db/schema/customers.ts';
import { files } from '../../db/schema/files.ts';
import { issueReports } from '../../db/schema/issues.ts';
import { messages } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { PeriodicTask } from '../../jobs/periodic-task.ts';

type FileDependencies = Pick<Dependencies, 'database' | 'fileStorage'>;

/** Leaves time for a phone that went offline between an upload and its message. */
const UNUSED_FILE_RETENTION_DAYS = 7;

/** Every column that refers to a file. */
export const FILE_REFERENCE_COLUMNS = [
  messages.fileId,
  customers.avatarFileId,
  issueReports.screenshotFileId,
];

async function deleteUnusedFiles(
  { database, fileStorage }: FileDependencies,
  condition: SQL,
): Promise<void> {
  const isUnused = and(
    ...FILE_REFERENCE_COLUMNS.map((column) =>
      notExists(database.select({ column }).from(column.table).where(eq(column, files.id))),
    ),
  );
  const deletedFiles = await database
    .delete(files)
    .where(and(condition, isUnused))
    .returning({ path: files.path });
  for (const { path } of deletedFiles) await fileStorage.deleteFile(path);
}

export function deleteFileIfUnused(dependencies: FileDependencies, fileId: string): Promise<void> {
  return deleteUnusedFiles(dependencies, eq(files.id, fileId));
}

export const deleteUnusedFilesTask: PeriodicTask = {
  name: 'delete-unused-files',
  intervalMs: 6 * millisecondsInHour,
  run: (dependencies) =>
    deleteUnusedFiles(
      dependencies,
      lt(files.createdAt, subDays(dependencies.clock.now(), UNUSED_FILE_RETENTION_DAYS)),
    ),
};
