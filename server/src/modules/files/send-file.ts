import { pipeline } from 'node:stream/promises';
import type { Request, Response } from 'express';
import type { ByteRange, FileStorage } from '../../adapters/storage/file-storage.ts';
import type { StoredFile } from '../../db/schema/files.ts';
import { createUnsatisfiableRangeError } from './errors.ts';

const UNSATISFIABLE_RANGE = -1;

/** Writes the file, or the byte range that the request names, as the response. */
export async function sendFile(
  fileStorage: FileStorage,
  file: StoredFile,
  request: Request,
  response: Response,
): Promise<void> {
  const ranges = request.range(file.sizeBytes, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${file.sizeBytes}`);
    throw createUnsatisfiableRangeError();
  }
  // RFC 9110 allows the whole file as the response to a malformed header or to several ranges.
  const range: ByteRange | undefined =
    Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const content = await fileStorage.openFile(file.path, range);

  response
    .attachment(file.name)
    .set({
      'Content-Type': file.mimeType,
      'Content-Length': range ? range.end - range.start + 1 : file.sizeBytes,
      'Accept-Ranges': 'bytes',
      'Cache-Control': 'private, max-age=31536000, immutable',
    })
    .vary('Authorization');
  if (range) {
    response
      .status(206)
      .set('Content-Range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  }

  try {
    await pipeline(content, response);
  } catch (error) {
    // A client closes the connection when it seeks in audio or scrolls past an image.
    const isClientClosed =
      error instanceof Error && 'code' in error && error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isClientClosed) throw error;
  }
}
