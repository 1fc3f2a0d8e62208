import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { ApiError } from './api-error.ts';
import { getRequestLanguage } from './language.ts';
import { REQUEST_ID_HEADER } from './request-log.ts';

/** The shape of the errors that Express and its body parsers throw for a bad request. */
const clientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  limit: z.number().optional(),
});

function createBodyTooLargeError(limitBytes: number): ApiError {
  const limit = `${Math.round(limitBytes / 1024)} KB`;
  return new ApiError(413, 'body_too_large', {
    en: `That’s too much to send at once. The limit is ${limit}.`,
    es: `Es demasiado para enviarlo de una vez. El límite es de ${limit}.`,
    pt: `É muito para enviar de uma vez. O limite é de ${limit}.`,
    de: `Das ist zu viel auf einmal. Die Grenze liegt bei ${limit}.`,
  });
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { data: clientError } = clientErrorSchema.safeParse(error);
  if (clientError?.limit) return createBodyTooLargeError(clientError.limit);
  if (clientError) {
    return new ApiError(400, 'malformed_request', {
      en: 'We couldn’t read that request.',
      es: 'No pudimos leer la solicitud.',
      pt: 'Não conseguimos ler a solicitação.',
      de: 'Wir konnten die Anfrage nicht lesen.',
    });
  }
  return new ApiError(500, 'internal_error', {
    en: 'Something went wrong on our side. Please try again.',
    es: 'Algo falló de nuestro lado. Inténtalo de nuevo.',
    pt: 'Algo deu errado do nosso lado. Tente de novo.',
    de: 'Bei uns ist etwas schiefgelaufen. Bitte versuche es erneut.',
  });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    const { status, code, text, fieldErrors } = toApiError(error);
    if (status === 500) {
      logger.error({ err: error, requestId: response.get(REQUEST_ID_HEADER) }, 'request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const language = getRequestLanguage(request);
    response.status(status).json({
      code,
      message: text[language],
      fieldErrors:
        fieldErrors &&
        Object.fromEntries(
          Object.entries(fieldErrors).map(([field, fieldText]) => [field, fieldText[language]]),
        ),
    });
  };
}
