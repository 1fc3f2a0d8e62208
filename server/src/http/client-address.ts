import type { Request } from 'express';

/** Express has no address for a socket that is already closed. */
export function getClientAddress(request: Request): string {
  return request.ip ?? 'unknown';
}
