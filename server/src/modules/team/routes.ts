import { renderCodePage } from '../../code-document.ts';
import { getClientAddress } from '../../http/client-address.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { newSessionSchema } from '../auth/schemas.ts';
import { acceptInvitation, previewInvitation } from './accept-invitation.ts';
import { createInvitationPage } from './invitation-document.ts';
import {
  createInvitation,
  listInvitations,
  resendInvitation,
  revokeInvitation,
} from './invitations.ts';
import { changeMemberRole, listMembers, removeMember } from './members.ts';
import {
  acceptInvitationRequestSchema,
  createInvitationRequestSchema,
  invitationPageQuerySchema,
  invitationPreviewSchema,
  memberSchema,
  previewInvitationRequestSchema,
  sentInvitationSchema,
  teamSchema,
  updateMemberRequestSchema,
} from './schemas.ts';

export const routes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/team',
    operationId: 'getTeam',
    requiredRole: 'owner',
    response: teamSchema,
    handle: async (dependencies, { session }) => ({
      members: await listMembers(dependencies.database, session.businessId),
      invitations: await listInvitations(dependencies, session.businessId),
    }),
  }),
  defineRoute({
    method: 'patch',
    path: '/members/:id',
    operationId: 'updateMember',
    requiredRole: 'owner',
    params: idParamsSchema,
    body: updateMemberRequestSchema,
    response: memberSchema,
    handle: (dependencies, { session, params, body }) =>
      changeMemberRole(dependencies, session.businessId, params.id, body.role),
  }),
  defineRoute({
    method: 'delete',
    path: '/members/:id',
    operationId: 'removeMember',
    requiredRole: 'owner',
    params: idParamsSchema,
    handle: (dependencies, { session, params }) =>
      removeMember(dependencies, session.businessId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations',
    operationId: 'createInvitation',
    requiredRole: 'owner',
    body: createInvitationRequestSchema,
    response: sentInvitationSchema,
    status: 201,
    handle: (dependencies, { session, body, language }) =>
      createInvitation(dependencies, session, body, language),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/:id/resend',
    operationId: 'resendInvitation',
    requiredRole: 'owner',
    params: idParamsSchema,
    response: sentInvitationSchema,
    handle: (dependencies, { session, params, language }) =>
      resendInvitation(dependencies, session, params.id, language),
  }),
  defineRoute({
    method: 'delete',
    path: '/invitations/:id',
    operationId: 'revokeInvitation',
    requiredRole: 'owner',
    params: idParamsSchema,
    handle: (dependencies, { session, params }) =>
      revokeInvitation(dependencies, session.businessId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/invitation/preview',
    operationId: 'previewInvitation',
    requiredRole: 'public',
    body: previewInvitationRequestSchema,
    response: invitationPreviewSchema,
    handle: (dependencies, { body, request }) =>
      previewInvitation(dependencies, body.code, getClientAddress(request)),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/invitation/accept',
    operationId: 'acceptInvitation',
    requiredRole: 'public',
    body: acceptInvitationRequestSchema,
    response: newSessionSchema,
    status: 201,
    handle: (dependencies, { body, language, request }) =>
      acceptInvitation(dependencies, body, { language, clientAddress: getClientAddress(request) }),
  }),
  // Mail clients and messengers link only http(s) addresses, so this page links on to the app's scheme.
  defineRoute({
    method: 'get',
    path: '/join',
    operationId: 'getInvitationPage',
    requiredRole: 'public',
    query: invitationPageQuerySchema,
    handle: ({ settings }, { query: { code }, language, response }) => {
      const page = createInvitationPage(language, {
        code,
        url: `${settings.appUrl}invitation?code=${code}`,
      });
      response.type('html').send(renderCodePage(page));
    },
  }),
];
