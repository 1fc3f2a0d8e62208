import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getChat, markChatRead, updateChat } from './chats.ts';
import { getChatCounts, listChats } from './list-chats.ts';
import {
  chatChangesSchema,
  chatCountsSchema,
  chatListQuerySchema,
  chatPageSchema,
  chatSchema,
} from './schemas.ts';

export const routes = [
  defineRoute({
    method: 'get',
    path: '/chats',
    operationId: 'listChats',
    requiredRole: 'staff',
    query: chatListQuerySchema,
    response: chatPageSchema,
    handle: (dependencies, { session, query }) =>
      listChats(dependencies, session.businessId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/chat-counts',
    operationId: 'getChatCounts',
    requiredRole: 'staff',
    response: chatCountsSchema,
    handle: ({ database }, { session }) => getChatCounts(database, session.businessId),
  }),
  defineRoute({
    method: 'get',
    path: '/chats/:id',
    operationId: 'getChat',
    requiredRole: 'staff',
    params: idParamsSchema,
    response: chatSchema,
    handle: (dependencies, { session, params }) =>
      getChat(dependencies, session.businessId, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/chats/:id',
    operationId: 'updateChat',
    requiredRole: 'staff',
    params: idParamsSchema,
    body: chatChangesSchema,
    response: chatSchema,
    handle: (dependencies, { session, params, body }) =>
      updateChat(dependencies, session.businessId, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/chats/:id/read',
    operationId: 'markChatRead',
    requiredRole: 'staff',
    params: idParamsSchema,
    response: chatSchema,
    handle: (dependencies, { session, params }) =>
      markChatRead(dependencies, session.businessId, params.id),
  }),
];
