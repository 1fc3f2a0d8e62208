import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/auth.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createUnauthorizedError } from '../../http/api-error.ts';
import { verifyPassword } from '../auth/password-hash.ts';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../auth/rate-limits.ts';
import { createWrongPasswordError } from './errors.ts';

const PASSWORD_LIMIT: RateLimit = { name: 'current-password', maxAttempts: 10, windowMinutes: 15 };

/** Throws unless `password` is the signed-in user's. */
export async function verifyCurrentPassword(
  dependencies: Pick<Dependencies, 'database' | 'pool'>,
  userId: string,
  password: string,
): Promise<void> {
  await consumeRateLimit(dependencies, PASSWORD_LIMIT, userId);
  const [user] = await dependencies.database
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.id, userId));
  if (!user) throw createUnauthorizedError();
  if (!(await verifyPassword(user.passwordHash, password))) throw createWrongPasswordError();
  await refundRateLimit(dependencies, PASSWORD_LIMIT, userId);
}
