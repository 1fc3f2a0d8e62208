import { and, eq, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { chats } from '../../db/schema/chats.ts';

/** A subquery for the id of the chat in which the customer wrote last. */
export function selectLatestChatId(database: Database, customerId: SQLWrapper): SQL<string | null> {
  const subquery = database
    .select({ id: chats.id })
    .from(chats)
    .where(and(eq(chats.customerId, customerId), not(chats.isHidden)))
    .orderBy(sql`${chats.lastCustomerMessageAt} desc nulls last`)
    .limit(1);
  return sql`${subquery}`;
}
