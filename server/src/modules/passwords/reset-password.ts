import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { users } from '../../db/schema/auth.ts';
import { passwordResets } from '../../db/schema/password-resets.ts';
import type { Dependencies } from '../../dependencies.ts';
import { hashPassword } from '../auth/password-hash.ts';
import type { NewSession } from '../auth/schemas.ts';
import { createSession, publishEndedSessions } from '../auth/sessions.ts';
import { createInvalidResetCodeError } from './errors.ts';
import { savePassword } from './save-password.ts';
import type { ResetPasswordRequest } from './schemas.ts';

const MAX_ATTEMPTS_PER_CODE = 5;

/** Sets the password, ends every session of the user and starts a new one. */
export async function resetPassword(
  dependencies: Pick<Dependencies, 'cipher' | 'clock' | 'database' | 'events'>,
  { email, code, password }: ResetPasswordRequest,
): Promise<NewSession> {
  const { cipher, clock, database } = dependencies;

  // Counting the attempt before the comparison also limits concurrent attempts.
  const [reset] = await database
    .update(passwordResets)
    .set({ attemptCount: sql`${passwordResets.attemptCount} + 1` })
    .from(users)
    .where(
      and(
        eq(users.id, passwordResets.userId),
        eq(users.email, email),
        gt(passwordResets.expiresAt, clock.now()),
        lt(passwordResets.attemptCount, MAX_ATTEMPTS_PER_CODE),
      ),
    )
    .returning({
      userId: users.id,
      businessId: users.businessId,
      codeCiphertext: passwordResets.codeCiphertext,
    });
  const typedDigits = code.normalize('NFKC').replace(/\D/g, '');
  if (!reset || cipher.decrypt(reset.codeCiphertext) !== typedDigits) {
    throw createInvalidResetCodeError();
  }

  const { userId, businessId } = reset;
  const passwordHash = await hashPassword(password);
  const endedSessionIds = await database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .delete(passwordResets)
      .where(eq(passwordResets.userId, userId));
    if (rowCount === 0) throw createInvalidResetCodeError();
    return savePassword(transaction, passwordHash, { businessId, userId });
  });
  publishEndedSessions(dependencies, businessId, endedSessionIds);
  return createSession(database, userId);
}
