import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { files, type StoredFile } from '../../db/schema/files.ts';
import { createNotFoundError } from '../../http/api-error.ts';

export async function getBusinessFile(
  database: Database,
  businessId: string,
  fileId: string,
): Promise<StoredFile> {
  const [file] = await database
    .select()
    .from(files)
    .where(and(eq(files.id, fileId), eq(files.businessId, businessId)));
  if (!file) throw createNotFoundError();
  return file;
}
