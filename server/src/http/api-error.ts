import type { LocalizedText } from '../i18n/languages.ts';

/** A refusal whose text is fit to show. The error handler picks the request's language. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly text: LocalizedText,
    readonly fieldErrors?: Record<string, LocalizedText>,
  ) {
    super(`request refused with status ${status} and code ${code}`);
  }
}

/** A refusal that the app shows under one form field. */
export function createFieldError(
  status: number,
  code: string,
  field: string,
  text: LocalizedText,
): ApiError {
  return new ApiError(status, code, text, { [field]: text });
}

/** Also the response for a row of another business, so that ids reveal nothing. */
export function createNotFoundError(): ApiError {
  return new ApiError(404, 'not_found', {
    en: 'We couldn’t find that. It may have been deleted.',
    es: 'No lo encontramos. Puede que se haya eliminado.',
    pt: 'Não encontramos isso. Pode ter sido excluído.',
    de: 'Das konnten wir nicht finden. Vielleicht wurde es gelöscht.',
  });
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', {
    en: 'Please sign in again.',
    es: 'Vuelve a iniciar sesión.',
    pt: 'Entre novamente.',
    de: 'Bitte melde dich erneut an.',
  });
}

export function createForbiddenError(): ApiError {
  return new ApiError(403, 'forbidden', {
    en: 'Only an owner can do this.',
    es: 'Solo un propietario puede hacer esto.',
    pt: 'Só um proprietário pode fazer isso.',
    de: 'Das können nur Inhaber tun.',
  });
}
