import { request, type Dispatcher, type FormData } from 'undici';

const DEFAULT_TIMEOUT_MS = 10_000;

/** Error codes that occur before any byte of the request is written. */
const CONNECT_ERROR_CODES = new Set<unknown>([
  'ECONNREFUSED',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'UND_ERR_CONNECT_TIMEOUT',
]);

export interface HttpRequest {
  method?: Dispatcher.HttpMethod;
  headers?: Record<string, string>;
  /** Serialized as the body, with its content type. */
  json?: unknown;
  /** A multipart body must be undici's FormData, not the global one. */
  body?: string | FormData;
  /** The longest wait for the response headers, and between two chunks of the body. */
  timeoutMs?: number;
  signal?: AbortSignal;
  dispatcher?: Dispatcher;
}

export type HttpResponse = Dispatcher.ResponseData;

/**
 * Sends one request over a pooled connection. It follows no redirect and does not throw on an
 * error status. The caller must read or dump `body` to release the connection.
 */
export function sendHttpRequest(
  url: string | URL,
  { json, body, headers, timeoutMs = DEFAULT_TIMEOUT_MS, ...options }: HttpRequest = {},
): Promise<HttpResponse> {
  const content =
    json === undefined
      ? { body, headers }
      : { body: JSON.stringify(json), headers: { 'content-type': 'application/json', ...headers } };
  return request(url, {
    ...options,
    ...content,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
  });
}

/** True if the request never reached the remote server, so that repeating it is safe. */
export function isConnectError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CONNECT_ERROR_CODES.has(error.code);
}
