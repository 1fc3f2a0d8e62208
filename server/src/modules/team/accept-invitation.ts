import { eq } from 'drizzle-orm';
import { businesses } from '../../db/schema/businesses.ts';
import { invitations } from '../../db/schema/invitations.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { InterfaceLanguage } from '../../i18n/languages.ts';
import { hashPassword } from '../auth/password-hash.ts';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../auth/rate-limits.ts';
import type { NewSession } from '../auth/schemas.ts';
import { createSession } from '../auth/sessions.ts';
import { createUser } from '../auth/users.ts';
import { createExpiredInvitationError, createInvalidInvitationError } from './errors.ts';
import { hashInvitationCode } from './invitation-code.ts';
import type { AcceptInvitationRequest, InvitationPreview } from './schemas.ts';

const CODE_LIMIT: RateLimit = { name: 'invitation-code', maxAttempts: 20, windowMinutes: 15 };

/** Checks `code` without consuming it. */
export async function previewInvitation(
  dependencies: Pick<Dependencies, 'clock' | 'database' | 'pool'>,
  code: string,
  clientAddress: string,
): Promise<InvitationPreview> {
  await consumeRateLimit(dependencies, CODE_LIMIT, clientAddress);
  const [row] = await dependencies.database
    .select({
      businessName: businesses.name,
      email: invitations.email,
      role: invitations.role,
      expiresAt: invitations.expiresAt,
    })
    .from(invitations)
    .innerJoin(businesses, eq(businesses.id, invitations.businessId))
    .where(eq(invitations.codeHash, hashInvitationCode(code)));
  if (!row) throw createInvalidInvitationError();

  const { expiresAt, ...preview } = row;
  if (expiresAt <= dependencies.clock.now()) throw createExpiredInvitationError();
  await refundRateLimit(dependencies, CODE_LIMIT, clientAddress);
  return preview;
}

/** Creates the invited member and signs them in. */
export async function acceptInvitation(
  dependencies: Pick<Dependencies, 'clock' | 'database' | 'events' | 'pool'>,
  { code, name, password }: AcceptInvitationRequest,
  { language, clientAddress }: { language: InterfaceLanguage; clientAddress: string },
): Promise<NewSession> {
  await previewInvitation(dependencies, code, clientAddress);
  const passwordHash = await hashPassword(password);

  const user = await dependencies.database.transaction(async (transaction) => {
    // Of concurrent requests with one code, only one deletes the row.
    const [invitation] = await transaction
      .delete(invitations)
      .where(eq(invitations.codeHash, hashInvitationCode(code)))
      .returning();
    if (!invitation) throw createInvalidInvitationError();
    const { businessId, email, role } = invitation;
    return createUser(transaction, { businessId, email, role, name, passwordHash, language });
  });
  dependencies.events.publish({
    type: 'resource.changed',
    businessId: user.businessId,
    resource: 'team',
  });
  return createSession(dependencies.database, user.id);
}
