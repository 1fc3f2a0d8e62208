import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.ts';
import { currentPasswordSchema } from '../auth/schemas.ts';
import { deleteAccount } from './delete-account.ts';

export const routes: Route[] = [
  defineRoute({
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    requiredRole: 'owner',
    body: z.object({ password: currentPasswordSchema }).meta({ id: 'DeleteAccountRequest' }),
    handle: (dependencies, { session, body }) =>
      deleteAccount(dependencies, session, body.password),
  }),
];
