import { onlineManager } from '@tanstack/react-query';

import { i18n } from '../i18n';
import type { ErrorResponse } from './generated';
import { zErrorResponse } from './generated/zod.gen';

/** The server answered with an error status. `body` is null when a proxy wrote the response. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly body: ErrorResponse | null,
  ) {
    super(`Request failed with status ${status} and code ${body?.code ?? 'unknown'}`);
  }
}

/** No response arrived, so the server may or may not have handled the request. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';

  constructor(readonly reason: 'timeout' | 'network') {
    super(`Request received no response: ${reason}`);
  }
}

export function createApiError(status: number, responseBody: unknown): ApiError {
  return new ApiError(status, zErrorResponse.safeParse(responseBody).data ?? null);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.body?.code === code;
}

/** Whether the same request may succeed when it is repeated. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ConnectionError || (error instanceof ApiError && error.status >= 500);
}

/** Returns text for the user, in the interface language, for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError && error.body !== null) {
    return error.body.message;
  }
  if (error instanceof ConnectionError) {
    return onlineManager.isOnline() ? i18n.t(`errors.${error.reason}`) : i18n.t('errors.offline');
  }
  return i18n.t('errors.unexpected');
}
