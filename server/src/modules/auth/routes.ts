import { getClientAddress } from '../../http/client-address.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { newSessionSchema, signInRequestSchema, signUpRequestSchema } from './schemas.ts';
import { endSessions } from './sessions.ts';
import { signIn } from './sign-in.ts';
import { signUp } from './sign-up.ts';

export const routes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/signup',
    operationId: 'signUp',
    requiredRole: 'public',
    body: signUpRequestSchema,
    response: newSessionSchema,
    status: 201,
    handle: (dependencies, { body, language, request }) =>
      signUp(dependencies, body, { language, clientAddress: getClientAddress(request) }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/signin',
    operationId: 'signIn',
    requiredRole: 'public',
    body: signInRequestSchema,
    response: newSessionSchema,
    handle: (dependencies, { body, request }) =>
      signIn(dependencies, body, getClientAddress(request)),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/signout',
    operationId: 'signOut',
    requiredRole: 'staff',
    handle: (dependencies, { session }) =>
      endSessions(dependencies, { businessId: session.businessId, sessionId: session.id }),
  }),
];
