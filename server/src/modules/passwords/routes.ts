import { getClientAddress } from '../../http/client-address.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { newSessionSchema } from '../auth/schemas.ts';
import { changePassword } from './change-password.ts';
import { resetPassword } from './reset-password.ts';
import {
  changePasswordRequestSchema,
  resetCodeRequestSchema,
  resetPasswordRequestSchema,
} from './schemas.ts';
import { requestResetCode } from './send-reset-code.ts';

export const routes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/reset-code',
    operationId: 'requestResetCode',
    requiredRole: 'public',
    body: resetCodeRequestSchema,
    handle: (dependencies, { body, language, request }) =>
      requestResetCode(dependencies, { email: body.email, language }, getClientAddress(request)),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/reset-password',
    operationId: 'resetPassword',
    requiredRole: 'public',
    body: resetPasswordRequestSchema,
    response: newSessionSchema,
    handle: (dependencies, { body }) => resetPassword(dependencies, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/password',
    operationId: 'changePassword',
    requiredRole: 'staff',
    body: changePasswordRequestSchema,
    handle: (dependencies, { session, body }) => changePassword(dependencies, session, body),
  }),
];
