import { promisify } from 'node:util';
import express, { type Request, type Response, type Router } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { sanitizeText } from '../text.ts';
import { createForbiddenError, createNotFoundError, createUnauthorizedError } from './api-error.ts';
import { getRequestLanguage } from './language.ts';
import type { Route } from './route.ts';
import type { FindSession, Session } from './session.ts';
import { parseInput } from './validation.ts';

const MAX_JSON_BODY_SIZE = '100kb';

function sanitizeValue(value: unknown): unknown {
  return typeof value === 'string' ? sanitizeText(value) : value;
}

const readJsonBody = promisify<Request, Response>(
  express.json({ limit: MAX_JSON_BODY_SIZE, reviver: (_key, value) => sanitizeValue(value) }),
);

function readQuery(request: Request): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(request.query).map(([key, value]) => [key, sanitizeValue(value)]),
  );
}

async function authorizeRequest(
  route: Route,
  request: Request,
  findSession: FindSession,
): Promise<Session | undefined> {
  if (route.requiredRole === 'public') return undefined;
  const session = await findSession(request.headers.authorization);
  if (!session) throw createUnauthorizedError();
  if (route.requiredRole === 'owner' && session.role !== 'owner') throw createForbiddenError();
  return session;
}

function parseParams(route: Route, request: Request): unknown {
  const result = route.params?.safeParse(request.params);
  if (result?.error) throw createNotFoundError();
  return result?.data;
}

export function createRouter(
  dependencies: Dependencies,
  routes: Route[],
  findSession: FindSession,
): Router {
  const router = express.Router();
  for (const route of routes) {
    router[route.method](route.path, async (request, response) => {
      const session = await authorizeRequest(route, request, findSession);
      if (route.body) await readJsonBody(request, response);

      const result = await route.handle(dependencies, {
        params: parseParams(route, request),
        query: route.query && parseInput(route.query, readQuery(request)),
        body: route.body && parseInput(route.body, request.body),
        session,
        language: getRequestLanguage(request),
        request,
        response,
      });

      if (route.response) response.status(route.status ?? 200).json(result);
      else if (!response.headersSent) response.status(204).end();
    });
  }
  return router;
}
