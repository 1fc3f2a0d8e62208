import { getOnlyRow } from '../../db/queries.ts';
import { files } from '../../db/schema/files.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  createEmptyFileError,
  createFileTooLargeError,
  createUnsupportedFileTypeError,
} from './errors.ts';
import { normalizeFileName } from './file-name.ts';
import { MAX_FILE_SIZE_BYTES } from './file-types.ts';
import { fileViewColumns } from './file-view.ts';
import { inspectContent } from './inspect-content.ts';
import type { FileView } from './schemas.ts';

interface NewFile {
  businessId: string;
  name: string;
  content: AsyncIterable<Uint8Array>;
}

/** Streams content to the storage. A refused size or type throws an ApiError and keeps nothing. */
export async function storeFile(
  { database, fileStorage }: Pick<Dependencies, 'database' | 'fileStorage'>,
  { businessId, name, content }: NewFile,
): Promise<FileView> {
  const storedContent = await fileStorage.writeFile(businessId, limitSize(content));
  try {
    if (storedContent.sizeBytes === 0) throw createEmptyFileError();
    const properties = await inspectContent(fileStorage, storedContent, name);
    if (!properties) throw createUnsupportedFileTypeError();
    const values = {
      businessId,
      name: normalizeFileName(name, properties.mimeType),
      ...storedContent,
      ...properties,
    };
    return getOnlyRow(await database.insert(files).values(values).returning(fileViewColumns));
  } catch (error) {
    await fileStorage.deleteFile(storedContent.path);
    throw error;
  }
}

async function* limitSize(content: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  let sizeBytes = 0;
  for await (const chunk of content) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_FILE_SIZE_BYTES) throw createFileTooLargeError(MAX_FILE_SIZE_BYTES);
    yield chunk;
  }
}
