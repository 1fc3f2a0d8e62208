import { FormData } from 'undici';
import type { z } from 'zod';
import {
  isConnectError,
  sendHttpRequest,
  type HttpRequest,
  type HttpResponse,
} from '../http-client.ts';
import { MessengerError, type DownloadedMedia, type OutboundFile } from './messenger.ts';
import { parseJson } from './payload.ts';

const UPLOAD_TIMEOUT_MS = 60_000;

interface PlatformResponse {
  statusCode: number;
  /** Undefined if the body is not JSON. */
  body: unknown;
}

/** The message names the host only, because paths and queries contain tokens. */
function toNetworkError(url: string, cause: unknown): MessengerError {
  return new MessengerError(
    isConnectError(cause) ? 'transient' : 'unknown_outcome',
    `request to host ${new URL(url).host} failed`,
    { cause },
  );
}

export async function requestJson(url: string, request: HttpRequest): Promise<PlatformResponse> {
  try {
    const response = await sendHttpRequest(url, request);
    return { statusCode: response.statusCode, body: parseJson(await response.body.text()) };
  } catch (error) {
    throw toNetworkError(url, error);
  }
}

export async function requestFile(
  url: string,
  headers?: Record<string, string>,
): Promise<HttpResponse> {
  try {
    // Meta's media hosts answer a request without a user agent with an HTML page.
    return await sendHttpRequest(url, { headers: { 'user-agent': 'Foyer', ...headers } });
  } catch (error) {
    throw toNetworkError(url, error);
  }
}

export async function toDownloadedMedia(
  { statusCode, headers, body }: HttpResponse,
  knownMimeType: string | null,
): Promise<DownloadedMedia> {
  if (statusCode !== 200) {
    await body.dump();
    throw new MessengerError(
      statusCode === 429 || statusCode >= 500 ? 'transient' : 'rejected',
      `media download returned statusCode ${statusCode}`,
    );
  }
  const contentType = headers['content-type'];
  return {
    stream: body,
    mimeType: knownMimeType ?? (typeof contentType === 'string' ? contentType : null),
  };
}

export function parseResult<Result>(
  schema: z.ZodType<Result>,
  result: unknown,
  operation: string,
): Result {
  const parsed = schema.safeParse(result);
  if (!parsed.success) {
    throw new MessengerError('unknown_outcome', `${operation} returned an unexpected body`, {
      cause: parsed.error,
    });
  }
  return parsed.data;
}

export function createUploadRequest(
  fields: Record<string, string>,
  fileField: string,
  file: OutboundFile,
): HttpRequest {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append(
    fileField,
    new Blob([new Uint8Array(file.content)], { type: file.mimeType }),
    file.name,
  );
  return { method: 'POST', body, timeoutMs: UPLOAD_TIMEOUT_MS };
}
