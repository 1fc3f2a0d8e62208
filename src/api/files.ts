import type { DeviceFiles, LocalFile, TransferOptions } from '../services/deviceFiles';
import {
  expireSessionIfRejected,
  getRequestHeaders,
  httpClient,
  REQUEST_TIMEOUT_MS,
} from './client';
import { ConnectionError, createApiError } from './errors';
import type { StoredFile } from './generated';
import { zStoredFile } from './generated/zod.gen';

type CallerOptions = Partial<Pick<TransferOptions, 'signal' | 'onProgress'>>;

export function getFileUrl(fileId: string): string {
  return httpClient.getUri({ url: `/files/${fileId}` });
}

/** Returns the URI of a copy of `file` on this phone. */
export function downloadFile(
  deviceFiles: DeviceFiles,
  { id, name }: Pick<StoredFile, 'id' | 'name'>,
): Promise<string> {
  return runTransfer((options) =>
    deviceFiles.downloadFile({ ...options, url: getFileUrl(id), cacheKey: id, name }),
  );
}

/** Calls POST /files. Like the generated client, it rejects with ApiError or ConnectionError. */
export async function uploadFile(
  deviceFiles: DeviceFiles,
  file: LocalFile,
  options?: CallerOptions,
): Promise<StoredFile> {
  const authorization = getRequestHeaders().Authorization;
  const url = httpClient.getUri({ url: '/files', params: { name: file.name } });
  const { status, body } = await runTransfer(
    (transferOptions) =>
      deviceFiles.uploadFile(file, { ...transferOptions, url, fieldName: 'file' }),
    options,
  );
  if (status === 201) {
    return zStoredFile.parse(parseJson(body));
  }
  expireSessionIfRejected(status, authorization);
  throw createApiError(status, parseJson(body));
}

/** Times out after REQUEST_TIMEOUT_MS without progress, so a slow connection can still finish. */
async function runTransfer<Result>(
  startTransfer: (options: TransferOptions) => Promise<Result>,
  { signal, onProgress }: CallerOptions = {},
): Promise<Result> {
  // The abort listener below is not called for a signal that is already aborted.
  if (signal?.aborted) {
    throw new ConnectionError('network');
  }
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortTransfer);
  try {
    return await startTransfer({
      headers: getRequestHeaders(),
      signal: controller.signal,
      onProgress(progress) {
        clearTimeout(timer);
        timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
        onProgress?.(progress);
      },
    });
  } catch {
    const hasTimedOut = controller.signal.aborted && !signal?.aborted;
    throw new ConnectionError(hasTimedOut ? 'timeout' : 'network');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}

/** A proxy's error page is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
