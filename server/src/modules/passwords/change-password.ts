import { eq } from 'drizzle-orm';
import { passwordResets } from '../../db/schema/password-resets.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Session } from '../../http/session.ts';
import { hashPassword } from '../auth/password-hash.ts';
import { publishEndedSessions } from '../auth/sessions.ts';
import { savePassword } from './save-password.ts';
import type { ChangePasswordRequest } from './schemas.ts';
import { verifyCurrentPassword } from './verify-current-password.ts';

/** Also ends the user's other sessions and invalidates an unused reset code. */
export async function changePassword(
  dependencies: Pick<Dependencies, 'database' | 'events' | 'pool'>,
  { id: sessionId, userId, businessId }: Session,
  { password, newPassword }: ChangePasswordRequest,
): Promise<void> {
  await verifyCurrentPassword(dependencies, userId, password);
  const passwordHash = await hashPassword(newPassword);
  const endedSessionIds = await dependencies.database.transaction(async (transaction) => {
    await transaction.delete(passwordResets).where(eq(passwordResets.userId, userId));
    return savePassword(transaction, passwordHash, {
      businessId,
      userId,
      exceptSessionId: sessionId,
    });
  });
  publishEndedSessions(dependencies, businessId, endedSessionIds);
}
