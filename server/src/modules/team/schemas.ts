import { z } from 'zod';
import { timestampSchema } from '../../http/schemas.ts';
import { emailSchema, newPasswordSchema } from '../auth/schemas.ts';
import { roleSchema, userNameSchema } from '../businesses/schemas.ts';
import { INVITATION_CODE_PATTERN } from './invitation-code.ts';

const typedCodeSchema = z.string().trim().min(1).max(1000);

export const memberSchema = z
  .object({ id: z.uuid(), name: z.string(), email: z.string(), role: roleSchema })
  .meta({ id: 'Member' });

export const invitationSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    role: roleSchema,
    code: z.string(),
    url: z.string(),
    expiresAt: timestampSchema,
    isExpired: z.boolean(),
  })
  .meta({ id: 'Invitation' });

export const teamSchema = z
  .object({ members: z.array(memberSchema), invitations: z.array(invitationSchema) })
  .meta({ id: 'Team' });

export const sentInvitationSchema = z
  .object({ invitation: invitationSchema, isMailSent: z.boolean() })
  .meta({ id: 'SentInvitation' });

export const invitationPreviewSchema = z
  .object({ businessName: z.string(), email: z.string(), role: roleSchema })
  .meta({ id: 'InvitationPreview' });

export const createInvitationRequestSchema = z
  .object({ email: emailSchema, role: roleSchema })
  .meta({ id: 'CreateInvitationRequest' });

export const updateMemberRequestSchema = z
  .object({ role: roleSchema })
  .meta({ id: 'UpdateMemberRequest' });

export const previewInvitationRequestSchema = z
  .object({ code: typedCodeSchema })
  .meta({ id: 'PreviewInvitationRequest' });

export const acceptInvitationRequestSchema = z
  .object({ code: typedCodeSchema, name: userNameSchema, password: newPasswordSchema })
  .meta({ id: 'AcceptInvitationRequest' });

export const invitationPageQuerySchema = z.object({
  code: z.string().regex(INVITATION_CODE_PATTERN),
});

export type Member = z.infer<typeof memberSchema>;
export type InvitationView = z.infer<typeof invitationSchema>;
export type SentInvitation = z.infer<typeof sentInvitationSchema>;
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;
export type CreateInvitationRequest = z.infer<typeof createInvitationRequestSchema>;
export type AcceptInvitationRequest = z.infer<typeof acceptInvitationRequestSchema>;
