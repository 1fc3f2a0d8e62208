import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/auth.ts';
import { passwordResets } from '../../db/schema/password-resets.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Session } from '../../http/session.ts';
import { hashPassword } from '../auth/password-hash.ts';
import { endSessions } from '../auth/sessions.ts';
import type { ChangePasswordRequest } from './schemas.ts';
import { verifyCurrentPassword } from './verify-current-password.ts';

/** Also ends the user's other sessions and invalidates an unused reset code. */
export async function changePassword(
  dependencies: Pick<Dependencies, 'database' | 'events' | 'pool'>,
  { id: sessionId, userId, businessId }: Session,
  { password, newPassword }: ChangePasswordRequest,
): Promise<void> {
  const { database } = dependencies;
  await verifyCurrentPassword(dependencies, userId, password);
  await database.delete(passwordResets).where(eq(passwordResets.userId, userId));
  await database
    .update(users)
    .set({ passwordHash: await hashPassword(newPassword) })
    .where(eq(users.id, userId));
  await endSessions(dependencies, { businessId, userId, exceptSessionId: sessionId });
}
