import type { Database } from '../../db/database.ts';
import { users, type User } from '../../db/schema/auth.ts';
import { createEmailTakenError } from './errors.ts';

export async function createUser(
  database: Database,
  values: typeof users.$inferInsert,
): Promise<User> {
  const [user] = await database
    .insert(users)
    .values(values)
    .onConflictDoNothing({ target: users.email })
    .returning();
  if (!user) throw createEmailTakenError();
  return user;
}

/** Sign-up does not ask for a name: "nora.lee@example.com" is "Nora" until she changes it. */
export function deriveNameFromEmail(email: string): string {
  const [firstWord = email] = email.match(/[a-z]+/) ?? [];
  return firstWord.charAt(0).toUpperCase() + firstWord.slice(1);
}
