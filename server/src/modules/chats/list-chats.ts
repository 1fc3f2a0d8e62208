import { and, count, eq, gt, not, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { chats } from '../../db/schema/chats.ts';
import type { Page } from '../../http/schemas.ts';
import { foldSearchTerm } from '../customers/search-term.ts';
import { isOlderThan, selectChatKeys, type Condition } from './chat-keys.ts';
import { loadChatViews, type ChatViewDependencies } from './chat-view.ts';
import { formatCursor, type ChatPosition } from './cursor.ts';
import { loadExcerpts } from './excerpt.ts';
import type { ChatCounts, ChatListQuery, ChatView } from './schemas.ts';
import { searchChats } from './search-chats.ts';

/** The app shows a larger count as "99+". */
const MAX_COUNT = 100;

const isUnread = gt(chats.unreadCount, 0);

function createFlagFilter(expectedValue: boolean | undefined, condition: SQL): Condition {
  if (expectedValue === undefined) return undefined;
  return expectedValue ? condition : sql`(${condition}) is not true`;
}

function createFilters(businessId: string, query: ChatListQuery, now: Date): Condition[] {
  return [
    eq(chats.businessId, businessId),
    eq(chats.isHidden, query.hidden ?? false),
    query.channelId ? eq(chats.channelId, query.channelId) : undefined,
    createFlagFilter(query.unread, isUnread),
    createFlagFilter(query.aiPaused, gt(chats.aiPausedUntil, now)),
    createFlagFilter(query.needsHuman, eq(chats.needsHuman, true)),
  ];
}

async function listChatPositions(
  database: Database,
  filters: Condition[],
  cursor: ChatPosition | undefined,
  limit: number,
): Promise<ChatPosition[]> {
  const keys = await selectChatKeys(database, [...filters, cursor && isOlderThan(cursor)], limit);
  return keys.map((key) => ({ ...key, section: 'customer' }));
}

export async function listChats(
  dependencies: ChatViewDependencies,
  businessId: string,
  query: ChatListQuery,
): Promise<Page<ChatView>> {
  const { database, clock } = dependencies;
  const { cursor, limit } = query;
  const filters = createFilters(businessId, query, clock.now());
  const term = await foldSearchTerm(database, query.search);
  const positions = term
    ? await searchChats(database, { businessId, term, filters, cursor, limit: limit + 1 })
    : await listChatPositions(database, filters, cursor, limit + 1);

  const pagePositions = positions.slice(0, limit);
  const chatIds = pagePositions.map(({ id }) => id);
  const messageMatchIds = pagePositions
    .filter(({ section }) => section === 'message')
    .map(({ id }) => id);
  const [views, excerpts] = await Promise.all([
    loadChatViews(dependencies, chatIds),
    loadExcerpts(database, messageMatchIds, term),
  ]);

  const lastPosition = positions.length > limit ? pagePositions.at(-1) : undefined;
  return {
    items: views.map((view) => ({ ...view, searchExcerpt: excerpts.get(view.id) })),
    nextCursor: lastPosition ? formatCursor(lastPosition) : null,
  };
}

export async function getChatCounts(database: Database, businessId: string): Promise<ChatCounts> {
  async function countChats(...conditions: SQL[]): Promise<number> {
    const matches = database
      .select({ id: chats.id })
      .from(chats)
      .where(and(eq(chats.businessId, businessId), ...conditions))
      .limit(MAX_COUNT)
      .as('matches');
    return getOnlyRow(await database.select({ rowCount: count() }).from(matches)).rowCount;
  }

  const isHidden = eq(chats.isHidden, true);
  const [needsHuman, unread, hidden] = await Promise.all([
    countChats(not(isHidden), eq(chats.needsHuman, true)),
    countChats(not(isHidden), isUnread),
    countChats(isHidden),
  ]);
  return { needsHuman, unread, hidden };
}
