import { defineRoute, type Route } from '../../http/route.ts';
import { updateBusiness } from './businesses.ts';
import { getCurrentUser, updateCurrentUser } from './current-user.ts';
import {
  businessSchema,
  currentUserSchema,
  updateBusinessRequestSchema,
  updateCurrentUserRequestSchema,
} from './schemas.ts';

export const routes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getCurrentUser',
    requiredRole: 'staff',
    response: currentUserSchema,
    handle: ({ database }, { session }) => getCurrentUser(database, session.userId),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateCurrentUser',
    requiredRole: 'staff',
    body: updateCurrentUserRequestSchema,
    response: currentUserSchema,
    handle: (dependencies, { session, body }) => updateCurrentUser(dependencies, session, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/business',
    operationId: 'updateBusiness',
    requiredRole: 'owner',
    body: updateBusinessRequestSchema,
    response: businessSchema,
    handle: (dependencies, { session, body }) =>
      updateBusiness(dependencies, session.businessId, body),
  }),
];
