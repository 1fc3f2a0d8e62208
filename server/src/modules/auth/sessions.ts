import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { and, eq, inArray, lt, ne, not, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { addToDatabaseTime, definePreparedQuery } from '../../db/queries.ts';
import { sessions, users } from '../../db/schema/auth.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Session } from '../../http/session.ts';
import type { PeriodicTask } from '../../jobs/periodic-task.ts';
import type { NewSession } from './schemas.ts';
import { generateToken, hashToken } from './tokens.ts';

const IDLE_TIMEOUT_MS = 90 * millisecondsInDay;
/** Spares all other requests a write. */
const RENEWAL_INTERVAL_MS = millisecondsInDay;

const isExpired = lt(sessions.lastUsedAt, addToDatabaseTime(-IDLE_TIMEOUT_MS));
const isRenewalDue = lt(sessions.lastUsedAt, addToDatabaseTime(-RENEWAL_INTERVAL_MS));

export async function createSession(database: Database, userId: string): Promise<NewSession> {
  const token = generateToken();
  await database.insert(sessions).values({ userId, tokenHash: hashToken(token) });
  return { token, userId };
}

const getSessionQuery = definePreparedQuery((database) =>
  database
    .select({
      id: sessions.id,
      userId: users.id,
      userName: users.name,
      businessId: users.businessId,
      role: users.role,
      shouldRenew: sql<boolean>`${isRenewalDue}`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), not(isExpired)))
    .prepare('find_session'),
);

/** Finding a session counts as using it, which postpones its expiry. */
export async function findSession(
  database: Database,
  authorizationHeader: string | undefined,
): Promise<Session | undefined> {
  const token = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) return undefined;
  const [row] = await getSessionQuery(database).execute({ tokenHash: hashToken(token) });
  if (!row) return undefined;

  const { shouldRenew, ...session } = row;
  if (shouldRenew) {
    await database
      .update(sessions)
      .set({ lastUsedAt: sql`now()` })
      .where(eq(sessions.id, session.id));
  }
  return session;
}

/** Each optional field narrows the selection within the business. */
export interface SessionFilter {
  businessId: string;
  userId?: string;
  sessionId?: string;
  exceptSessionId?: string;
}

/** Deletes sessions with their device tokens, and returns their ids. */
export async function deleteSessions(
  database: Database,
  { businessId, userId, sessionId, exceptSessionId }: SessionFilter,
): Promise<string[]> {
  const memberIds = database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.businessId, businessId));
  const deletedSessions = await database
    .delete(sessions)
    .where(
      and(
        inArray(sessions.userId, memberIds),
        userId ? eq(sessions.userId, userId) : undefined,
        sessionId ? eq(sessions.id, sessionId) : undefined,
        exceptSessionId ? ne(sessions.id, exceptSessionId) : undefined,
      ),
    )
    .returning({ id: sessions.id });
  return deletedSessions.map(({ id }) => id);
}

/** Closes the sockets of `sessionIds` in every process. */
export function publishEndedSessions(
  { events }: Pick<Dependencies, 'events'>,
  businessId: string,
  sessionIds: string[],
): void {
  for (const id of sessionIds) events.publish({ type: 'session.ended', businessId, id });
}

export async function endSessions(
  dependencies: Pick<Dependencies, 'database' | 'events'>,
  filter: SessionFilter,
): Promise<void> {
  const sessionIds = await deleteSessions(dependencies.database, filter);
  publishEndedSessions(dependencies, filter.businessId, sessionIds);
}

export const deleteExpiredSessionsTask: PeriodicTask = {
  name: 'delete-expired-sessions',
  intervalMs: millisecondsInHour,
  async run(dependencies) {
    const { database } = dependencies;
    const businessId = database
      .select({ businessId: users.businessId })
      .from(users)
      .where(eq(users.id, sessions.userId));
    const deletedSessions = await database
      .delete(sessions)
      .where(isExpired)
      .returning({ id: sessions.id, businessId: sql<string>`${businessId}` });
    for (const session of deletedSessions) {
      publishEndedSessions(dependencies, session.businessId, [session.id]);
    }
  },
};
