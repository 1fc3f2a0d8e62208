import type { Readable } from 'node:stream';
import type { Request, Response } from 'express';
import multer, { type StorageEngine } from 'multer';
import type { Dependencies } from '../../dependencies.ts';
import { createFileTooLargeError, createMalformedUploadError } from './errors.ts';
import { MAX_FILE_SIZE_BYTES } from './file-types.ts';
import type { FileView } from './schemas.ts';
import { storeFile } from './store-file.ts';

export const UPLOAD_FIELD = 'file';

// Leaves room for the multipart boundaries and headers.
const MAX_REQUEST_SIZE_BYTES = MAX_FILE_SIZE_BYTES + 64 * 1024;
const MULTIPART_LIMITS = { files: 1, fields: 10, fieldSize: 1024 };

interface Upload {
  businessId: string;
  name: string | undefined;
  request: Request;
  response: Response;
}

/** Streams the file of a multipart request into `storeFile`, without buffering it in memory. */
export async function receiveUpload(
  dependencies: Pick<Dependencies, 'database' | 'fileStorage'>,
  { businessId, name, request, response }: Upload,
): Promise<FileView> {
  if (Number(request.headers['content-length']) > MAX_REQUEST_SIZE_BYTES) {
    throw createFileTooLargeError(MAX_FILE_SIZE_BYTES);
  }
  const { originalname, stream } = await waitForFilePart(request, response);
  return storeFile(dependencies, {
    businessId,
    name: name ?? originalname,
    content: readFilePart(stream),
  });
}

/** Resolves when the part's headers have arrived, with its content still unread. */
function waitForFilePart(request: Request, response: Response): Promise<Express.Multer.File> {
  return new Promise((resolve, reject) => {
    const storage: StorageEngine = {
      _handleFile(_request, file, callback) {
        file.stream.once('end', callback);
        resolve(file);
      },
      _removeFile(_request, _file, callback) {
        callback(null);
      },
    };
    const parseRequest = multer({
      storage,
      defParamCharset: 'utf8',
      limits: MULTIPART_LIMITS,
    }).single(UPLOAD_FIELD);
    // If parsing ends before `resolve` was called, the request had no file part.
    parseRequest(request, response, () => {
      reject(createMalformedUploadError());
    });
  });
}

/** A part that ends prematurely, as in a cancelled upload, is the client's error. */
async function* readFilePart(stream: Readable): AsyncGenerator<Uint8Array> {
  try {
    yield* stream;
  } catch {
    throw createMalformedUploadError();
  }
}
