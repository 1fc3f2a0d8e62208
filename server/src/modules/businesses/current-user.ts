import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { users } from '../../db/schema/auth.ts';
import { businesses } from '../../db/schema/businesses.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createUnauthorizedError } from '../../http/api-error.ts';
import type { Session } from '../../http/session.ts';
import type { CurrentUser, UpdateCurrentUserRequest } from './schemas.ts';

export async function getCurrentUser(database: Database, userId: string): Promise<CurrentUser> {
  const [user] = await database
    .select({
      id: users.id,
      email: users.email,
      name: users.name,
      language: users.language,
      role: users.role,
      business: businesses,
    })
    .from(users)
    .innerJoin(businesses, eq(businesses.id, users.businessId))
    .where(eq(users.id, userId));
  if (!user) throw createUnauthorizedError();
  return user;
}

export async function updateCurrentUser(
  { database, events }: Pick<Dependencies, 'database' | 'events'>,
  { userId, businessId }: Session,
  changes: UpdateCurrentUserRequest,
): Promise<CurrentUser> {
  if (Object.keys(changes).length > 0) {
    await database.update(users).set(changes).where(eq(users.id, userId));
    events.publish({ type: 'resource.changed', businessId, resource: 'team' });
  }
  return getCurrentUser(database, userId);
}
