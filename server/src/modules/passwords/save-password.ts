import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { users } from '../../db/schema/auth.ts';
import { deleteSessions, type SessionFilter } from '../auth/sessions.ts';

/**
 * Stores `passwordHash` and deletes the user's sessions atomically, so that none outlives the old
 * password. Returns their ids, to pass to publishEndedSessions after the commit.
 */
export async function savePassword(
  transaction: Transaction,
  passwordHash: string,
  filter: SessionFilter & { userId: string },
): Promise<string[]> {
  await transaction.update(users).set({ passwordHash }).where(eq(users.id, filter.userId));
  return deleteSessions(transaction, filter);
}
