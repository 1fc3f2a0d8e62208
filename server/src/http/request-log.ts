import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

export const REQUEST_ID_HEADER = 'x-request-id';

/** Logs one line per request. Headers and query strings hold tokens and search terms: omit them. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    const { method, path, ip } = request;
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.once('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        { requestId, method, path, ip, status: response.statusCode, durationMs },
        'request completed',
      );
    });
    next();
  };
}
