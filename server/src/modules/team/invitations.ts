import { addDays } from 'date-fns';
import { and, eq, type SQL } from 'drizzle-orm';
import { renderCodeMail } from '../../code-document.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { users } from '../../db/schema/auth.ts';
import { invitations, type Invitation } from '../../db/schema/invitations.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { Session } from '../../http/session.ts';
import type { InterfaceLanguage } from '../../i18n/languages.ts';
import { createEmailTakenError } from '../auth/errors.ts';
import { consumeRateLimit, type RateLimit } from '../auth/rate-limits.ts';
import { getBusiness } from '../businesses/businesses.ts';
import { createAlreadyMemberError } from './errors.ts';
import {
  generateInvitationCode,
  hashInvitationCode,
  INVITATION_LIFETIME_DAYS,
} from './invitation-code.ts';
import { createInvitationMail } from './invitation-document.ts';
import type { CreateInvitationRequest, InvitationView, SentInvitation } from './schemas.ts';

const INVITATION_LIMIT: RateLimit = { name: 'invitation', maxAttempts: 50, windowMinutes: 60 };

type Inviter = Pick<Session, 'businessId' | 'userName'>;
type ViewDependencies = Pick<Dependencies, 'database' | 'cipher' | 'clock' | 'settings'>;
type SendDependencies = ViewDependencies &
  Pick<Dependencies, 'events' | 'logger' | 'mailer' | 'pool'>;

function toInvitationView(
  { cipher, clock, settings }: ViewDependencies,
  { id, email, role, codeCiphertext, expiresAt }: Invitation,
): InvitationView {
  const code = cipher.decrypt(codeCiphertext);
  return {
    id,
    email,
    role,
    code,
    url: `${settings.publicUrl}/join?code=${code}`,
    expiresAt,
    isExpired: expiresAt <= clock.now(),
  };
}

function matchInvitation(businessId: string, invitationId: string): SQL | undefined {
  return and(eq(invitations.businessId, businessId), eq(invitations.id, invitationId));
}

export async function listInvitations(
  dependencies: ViewDependencies,
  businessId: string,
): Promise<InvitationView[]> {
  const rows = await dependencies.database
    .select()
    .from(invitations)
    .where(eq(invitations.businessId, businessId))
    .orderBy(invitations.createdAt);
  return rows.map((row) => toInvitationView(dependencies, row));
}

/** Returns whether the mail server accepted the mail. If not, the owner shares the code herself. */
async function mailInvitation(
  { database, logger, mailer }: SendDependencies,
  inviter: Inviter,
  invitation: InvitationView,
  language: InterfaceLanguage,
): Promise<boolean> {
  if (!mailer) return false;
  const business = await getBusiness(database, inviter.businessId);
  const document = createInvitationMail(language, invitation, {
    inviterName: inviter.userName,
    businessName: business.name,
  });
  try {
    await mailer.sendMail({ to: invitation.email, ...renderCodeMail(document) });
    return true;
  } catch (error) {
    logger.warn({ err: error, invitationId: invitation.id }, 'invitation mail failed');
    return false;
  }
}

/** Inviting an address again replaces its earlier code. */
export async function createInvitation(
  dependencies: SendDependencies,
  inviter: Inviter,
  { email, role }: CreateInvitationRequest,
  language: InterfaceLanguage,
): Promise<SentInvitation> {
  const { cipher, clock, database, events } = dependencies;
  const { businessId } = inviter;
  await consumeRateLimit(dependencies, INVITATION_LIMIT, businessId);

  const [existingUser] = await database
    .select({ businessId: users.businessId })
    .from(users)
    .where(eq(users.email, email));
  if (existingUser?.businessId === businessId) throw createAlreadyMemberError();
  if (existingUser) throw createEmailTakenError();

  const code = generateInvitationCode();
  const values = {
    role,
    codeHash: hashInvitationCode(code),
    codeCiphertext: cipher.encrypt(code),
    expiresAt: addDays(clock.now(), INVITATION_LIFETIME_DAYS),
  };
  const rows = await database
    .insert(invitations)
    .values({ businessId, email, ...values })
    .onConflictDoUpdate({ target: [invitations.businessId, invitations.email], set: values })
    .returning();
  events.publish({ type: 'resource.changed', businessId, resource: 'team' });

  const invitation = toInvitationView(dependencies, getOnlyRow(rows));
  return {
    invitation,
    isMailSent: await mailInvitation(dependencies, inviter, invitation, language),
  };
}

export async function resendInvitation(
  dependencies: SendDependencies,
  inviter: Inviter,
  invitationId: string,
  language: InterfaceLanguage,
): Promise<SentInvitation> {
  const [invitation] = await dependencies.database
    .select()
    .from(invitations)
    .where(matchInvitation(inviter.businessId, invitationId));
  if (!invitation) throw createNotFoundError();
  return createInvitation(dependencies, inviter, invitation, language);
}

export async function revokeInvitation(
  { database, events }: Pick<Dependencies, 'database' | 'events'>,
  businessId: string,
  invitationId: string,
): Promise<void> {
  const { rowCount } = await database
    .delete(invitations)
    .where(matchInvitation(businessId, invitationId));
  if (rowCount === 0) throw createNotFoundError();
  events.publish({ type: 'resource.changed', businessId, resource: 'team' });
}
