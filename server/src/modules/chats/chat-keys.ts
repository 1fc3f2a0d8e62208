import { and, desc, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { chats } from '../../db/schema/chats.ts';
import type { ChatKey } from './cursor.ts';

export type Condition = SQL | undefined;

export function isOlderThan({ lastMessageAt, id }: ChatKey): SQL {
  return sql`(${chats.lastMessageAt}, ${chats.id}) < (${lastMessageAt.toISOString()}, ${id})`;
}

export function isAtLeastAsRecentAs({ lastMessageAt, id }: ChatKey): SQL {
  return sql`(${chats.lastMessageAt}, ${chats.id}) >= (${lastMessageAt.toISOString()}, ${id})`;
}

/** Returns the keys of the chats that meet every condition, most recent first. */
export function selectChatKeys(
  database: Database,
  conditions: Condition[],
  limit: number,
  offset = 0,
): Promise<ChatKey[]> {
  return database
    .select({ lastMessageAt: chats.lastMessageAt, id: chats.id })
    .from(chats)
    .where(and(...conditions))
    .orderBy(desc(chats.lastMessageAt), desc(chats.id))
    .limit(limit)
    .offset(offset);
}
