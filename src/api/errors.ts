import { onlineManager } from '@tanstack/react-query';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { get } from 'react-hook-form';

import { i18n } from '../i18n';
import type { ErrorResponse } from './generated';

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

function isFieldPath<Values extends FieldValues>(
  values: Values,
  path: string,
): path is Path<Values> {
  return get(values, path) !== undefined;
}

/**
 * Shows the response's `fieldErrors` under the matching fields of `form`.
 * Returns false when no field matched; the caller then shows `getErrorMessage(error)`.
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): boolean {
  const fieldErrors = error instanceof ApiError ? error.body?.fieldErrors : undefined;
  let hasMatchedField = false;
  for (const [path, message] of Object.entries(fieldErrors ?? {})) {
    if (isFieldPath(form.getValues(), path)) {
      form.setError(path, { type: 'server', message }, { shouldFocus: !hasMatchedField });
      hasMatchedField = true;
    }
  }
  return hasMatchedField;
}
