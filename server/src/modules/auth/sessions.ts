import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { sessions, users } from '../../db/schema/auth.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Session } from '../../http/session.ts';
import type { NewSession } from './schemas.ts';
import { generateToken, hashToken } from './tokens.ts';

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
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session'),
);

export async function findSession(
  database: Database,
  authorizationHeader: string | undefined,
): Promise<Session | undefined> {
  const token = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) return undefined;
  const [session] = await getSessionQuery(database).execute({ tokenHash: hashToken(token) });
  return session;
}

/** Each optional field narrows the selection within the business. */
interface SessionFilter {
  businessId: string;
  userId?: string;
  sessionId?: string;
  exceptSessionId?: string;
}

/** Deletes sessions with their device tokens, and closes their sockets in every process. */
export async function endSessions(
  { database, events }: Pick<Dependencies, 'database' | 'events'>,
  { businessId, userId, sessionId, exceptSessionId }: SessionFilter,
): Promise<void> {
  const memberIds = database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.businessId, businessId));
  const endedSessions = await database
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
  for (const { id } of endedSessions) events.publish({ type: 'session.ended', businessId, id });
}
