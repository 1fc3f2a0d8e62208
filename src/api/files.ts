import type { DeviceFiles, LocalFile } from '../services/deviceFiles';
import { expireSession, getSessionToken } from '../stores/sessionStore';
import { getRequestHeaders, httpClient, REQUEST_TIMEOUT_MS } from './client';
import { ApiError, ConnectionError } from './errors';
import type { StoredFile } from './generated';
import { zErrorResponse, zStoredFile } from './generated/zod.gen';

export interface UploadOptions {
  signal?: AbortSignal;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

export function getFileUrl(fileId: string): string {
  return httpClient.getUri({ url: `/files/${fileId}` });
}

/** Returns the URI of a copy of `file` on this phone. */
export async function downloadFile(
  deviceFiles: DeviceFiles,
  { id, name }: Pick<StoredFile, 'id' | 'name'>,
): Promise<string> {
  try {
    return await deviceFiles.downloadFile({
      url: getFileUrl(id),
      headers: getRequestHeaders(),
      cacheKey: id,
      name,
    });
  } catch {
    throw new ConnectionError('network');
  }
}

/** Calls POST /files. Like the generated client, it rejects with ApiError or ConnectionError. */
export async function uploadFile(
  deviceFiles: DeviceFiles,
  file: LocalFile,
  options: UploadOptions = {},
): Promise<StoredFile> {
  const token = getSessionToken();
  const { status, body } = await transferFile(deviceFiles, file, options);
  if (status === 201) {
    return zStoredFile.parse(parseJson(body));
  }
  if (status === 401 && token === getSessionToken()) {
    expireSession();
  }
  throw new ApiError(status, zErrorResponse.safeParse(parseJson(body)).data ?? null);
}

/** Times out after REQUEST_TIMEOUT_MS without progress, so a slow connection can still finish. */
async function transferFile(
  deviceFiles: DeviceFiles,
  file: LocalFile,
  { signal, onProgress }: UploadOptions,
): ReturnType<DeviceFiles['uploadFile']> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortTransfer);
  try {
    return await deviceFiles.uploadFile(file, {
      url: httpClient.getUri({ url: '/files', params: { name: file.name } }),
      headers: getRequestHeaders(),
      fieldName: 'file',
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
