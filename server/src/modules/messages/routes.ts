import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { deleteMessage, discardMessage } from './delete-message.ts';
import { getChatWithChannel } from './find-message.ts';
import { listMessageViews } from './list-messages.ts';
import { retryMessage } from './retry-message.ts';
import {
  listMessagesQuerySchema,
  messagePageSchema,
  messageSchema,
  sendMessageSchema,
  sendTemplateSchema,
} from './schemas.ts';
import { sendMessage } from './send-message.ts';
import { sendTemplateMessage } from './send-template.ts';

export const routes = [
  defineRoute({
    method: 'get',
    path: '/chats/:id/messages',
    operationId: 'listMessages',
    requiredRole: 'staff',
    params: idParamsSchema,
    query: listMessagesQuerySchema,
    response: messagePageSchema,
    async handle({ database }, { session, params, query }) {
      const { chat } = await getChatWithChannel(database, session.businessId, params.id);
      return listMessageViews(database, chat.id, query);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/chats/:id/messages',
    operationId: 'sendMessage',
    requiredRole: 'staff',
    params: idParamsSchema,
    body: sendMessageSchema,
    response: messageSchema,
    status: 201,
    handle: (dependencies, { session, params, body }) =>
      sendMessage(dependencies, session, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/chats/:id/template-messages',
    operationId: 'sendTemplateMessage',
    requiredRole: 'staff',
    params: idParamsSchema,
    body: sendTemplateSchema,
    response: messageSchema,
    status: 201,
    handle: (dependencies, { session, params, body }) =>
      sendTemplateMessage(dependencies, session, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/messages/:id/retry',
    operationId: 'retryMessage',
    requiredRole: 'staff',
    params: idParamsSchema,
    response: messageSchema,
    handle: (dependencies, { session, params }) =>
      retryMessage(dependencies, session.businessId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/messages/:id/discard',
    operationId: 'discardMessage',
    requiredRole: 'staff',
    params: idParamsSchema,
    response: messageSchema,
    handle: (dependencies, { session, params }) =>
      discardMessage(dependencies, session.businessId, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/messages/:id',
    operationId: 'deleteMessage',
    requiredRole: 'staff',
    params: idParamsSchema,
    response: messageSchema,
    handle: (dependencies, { session, params }) =>
      deleteMessage(dependencies, session.businessId, params.id),
  }),
];
