import type { Readable } from 'node:stream';
import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/queries.ts';
import { files } from '../../db/schema/files.ts';
import type { Dependencies } from '../../dependencies.ts';

interface OpenedFile {
  name: string;
  mimeType: string;
  sizeBytes: number;
  content: Readable;
}

/** For a fileId read from one of our rows. The caller consumes or destroys `content`. */
export async function openStoredFile(
  { database, fileStorage }: Pick<Dependencies, 'database' | 'fileStorage'>,
  fileId: string,
): Promise<OpenedFile> {
  const { name, mimeType, sizeBytes, path } = getOnlyRow(
    await database.select().from(files).where(eq(files.id, fileId)),
  );
  return { name, mimeType, sizeBytes, content: await fileStorage.openFile(path) };
}
