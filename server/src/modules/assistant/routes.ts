import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getSetupChecklist } from './checklist.ts';
import { getAssistantConfig, updateAssistantConfig } from './config.ts';
import { createReplyDraft } from './draft.ts';
import { createSandboxReply } from './sandbox.ts';
import {
  assistantConfigSchema,
  replyDraftSchema,
  sandboxReplySchema,
  sandboxRequestSchema,
  setupChecklistSchema,
  updateAssistantConfigRequestSchema,
} from './schemas.ts';

export const routes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/assistant',
    operationId: 'getAssistantConfig',
    requiredRole: 'staff',
    response: assistantConfigSchema,
    handle: ({ database }, { session }) => getAssistantConfig(database, session.businessId),
  }),
  defineRoute({
    method: 'patch',
    path: '/assistant',
    operationId: 'updateAssistantConfig',
    requiredRole: 'owner',
    body: updateAssistantConfigRequestSchema,
    response: assistantConfigSchema,
    handle: (dependencies, { session, body }) =>
      updateAssistantConfig(dependencies, session.businessId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/assistant/checklist',
    operationId: 'getSetupChecklist',
    requiredRole: 'owner',
    response: setupChecklistSchema,
    handle: ({ database }, { session }) => getSetupChecklist(database, session.businessId),
  }),
  defineRoute({
    method: 'post',
    path: '/assistant/test',
    operationId: 'createSandboxReply',
    requiredRole: 'staff',
    body: sandboxRequestSchema,
    response: sandboxReplySchema,
    handle: (dependencies, { session, body }) =>
      createSandboxReply(dependencies, session.businessId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/chats/:id/draft',
    operationId: 'createReplyDraft',
    requiredRole: 'staff',
    params: idParamsSchema,
    response: replyDraftSchema,
    handle: (dependencies, { session, params }) =>
      createReplyDraft(dependencies, session.businessId, params.id),
  }),
];
