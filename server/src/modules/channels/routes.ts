import { defineRoute, type Route } from '../../http/route.ts';
import { createPageSchema, idParamsSchema, toSinglePage } from '../../http/schemas.ts';
import { getChannelSetup, listChannels, toChannelView } from './channel-view.ts';
import { connectChannel } from './connect-channel.ts';
import { disconnectChannel } from './disconnect-channel.ts';
import { checkChannelNow } from './health-checks.ts';
import { startInstagramLogin } from './instagram-login.ts';
import {
  channelListSchema,
  channelSchema,
  channelSetupSchema,
  connectChannelRequestSchema,
  createTemplateRequestSchema,
  loginSchema,
  startLoginRequestSchema,
  templateSchema,
} from './schemas.ts';
import { createChannelTemplate, listChannelTemplates } from './templates.ts';

export const routes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/channels',
    operationId: 'listChannels',
    requiredRole: 'staff',
    response: channelListSchema,
    handle: (dependencies, { session }) => listChannels(dependencies, session.businessId),
  }),
  defineRoute({
    method: 'post',
    path: '/channels',
    operationId: 'connectChannel',
    requiredRole: 'owner',
    body: connectChannelRequestSchema,
    response: channelSchema,
    status: 201,
    handle: async (dependencies, { session, body }) =>
      toChannelView(dependencies, await connectChannel(dependencies, session.businessId, body)),
  }),
  defineRoute({
    method: 'post',
    path: '/channels/instagram-login',
    operationId: 'startInstagramLogin',
    requiredRole: 'owner',
    body: startLoginRequestSchema,
    response: loginSchema,
    handle: (dependencies, { session, body }) =>
      startInstagramLogin(dependencies, session.businessId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/channels/:id/setup',
    operationId: 'getChannelSetup',
    requiredRole: 'owner',
    params: idParamsSchema,
    response: channelSetupSchema,
    handle: (dependencies, { session, params }) =>
      getChannelSetup(dependencies, session.businessId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/channels/:id/check',
    operationId: 'checkChannel',
    requiredRole: 'owner',
    params: idParamsSchema,
    response: channelSchema,
    handle: async (dependencies, { session, params }) =>
      toChannelView(
        dependencies,
        await checkChannelNow(dependencies, session.businessId, params.id),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/channels/:id',
    operationId: 'disconnectChannel',
    requiredRole: 'owner',
    params: idParamsSchema,
    response: channelSchema,
    handle: async (dependencies, { session, params }) =>
      toChannelView(
        dependencies,
        await disconnectChannel(dependencies, session.businessId, params.id),
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/channels/:id/templates',
    operationId: 'listChannelTemplates',
    requiredRole: 'staff',
    params: idParamsSchema,
    response: createPageSchema(templateSchema),
    handle: async (dependencies, { session, params }) =>
      toSinglePage(await listChannelTemplates(dependencies, session.businessId, params.id)),
  }),
  defineRoute({
    method: 'post',
    path: '/channels/:id/templates',
    operationId: 'createChannelTemplate',
    requiredRole: 'owner',
    params: idParamsSchema,
    body: createTemplateRequestSchema,
    response: templateSchema,
    status: 201,
    handle: (dependencies, { session, params, body }) =>
      createChannelTemplate(dependencies, session.businessId, params.id, body),
  }),
];
