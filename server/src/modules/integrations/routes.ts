import { defineRoute, type Route } from '../../http/route.ts';
import { createPageSchema, idParamsSchema, toSinglePage } from '../../http/schemas.ts';
import { connectIntegration } from './connect-integration.ts';
import { disconnectIntegration } from './disconnect-integration.ts';
import { listIntegrations } from './integration-views.ts';
import { connectIntegrationRequestSchema, integrationSchema } from './schemas.ts';

export const routes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/integrations',
    operationId: 'listIntegrations',
    requiredRole: 'owner',
    response: createPageSchema(integrationSchema),
    handle: async (dependencies, { session }) =>
      toSinglePage(await listIntegrations(dependencies, session.businessId)),
  }),
  defineRoute({
    method: 'post',
    path: '/integrations',
    operationId: 'connectIntegration',
    requiredRole: 'owner',
    body: connectIntegrationRequestSchema,
    response: integrationSchema,
    status: 201,
    handle: (dependencies, { session, body }) =>
      connectIntegration(dependencies, session.businessId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/integrations/:id',
    operationId: 'disconnectIntegration',
    requiredRole: 'owner',
    params: idParamsSchema,
    handle: (dependencies, { session, params }) =>
      disconnectIntegration(dependencies, session.businessId, params.id),
  }),
];
