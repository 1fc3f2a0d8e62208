import express, { type Express, type Router } from 'express';
import helmet from 'helmet';
import type { Dependencies } from '../dependencies.ts';
import { createNotFoundError } from './api-error.ts';
import { createErrorHandler } from './error-handler.ts';
import { createRequestLog } from './request-log.ts';

export function createApp(
  { settings, logger }: Pick<Dependencies, 'settings' | 'logger'>,
  routers: Router[],
): Express {
  const app = express();
  app.set('trust proxy', settings.trustedProxies);
  // The app keeps its own cache and never revalidates JSON.
  app.disable('etag');
  app.use(createRequestLog(logger), helmet(), ...routers);
  app.use(() => {
    throw createNotFoundError();
  });
  app.use(createErrorHandler(logger));
  return app;
}
