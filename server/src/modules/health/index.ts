import { sql } from 'drizzle-orm';
import { defineRoute } from '../../http/route.ts';
import type { Module } from '../module.ts';

export const healthModule: Module = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/health/live',
      operationId: 'checkLiveness',
      requiredRole: 'public',
      handle: (_dependencies, { response }) => response.sendStatus(200),
    }),
    defineRoute({
      method: 'get',
      path: '/health/ready',
      operationId: 'checkReadiness',
      requiredRole: 'public',
      async handle({ database, logger }, { response }) {
        try {
          await database.execute(sql`select 1`);
          response.sendStatus(200);
        } catch (error) {
          logger.warn({ err: error }, 'readiness check failed');
          response.sendStatus(503);
        }
      },
    }),
  ],
};
