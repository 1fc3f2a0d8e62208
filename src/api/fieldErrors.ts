import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import { ApiError } from './errors';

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
