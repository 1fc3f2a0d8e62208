import { and, desc, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { chats } from '../../db/schema/chats.ts';
import { customers } from '../../db/schema/customers.ts';
import { messages } from '../../db/schema/messages.ts';
import { containsText, matchesCustomer } from '../customers/search-term.ts';
import { isAtLeastAsRecentAs, isOlderThan, selectChatKeys, type Condition } from './chat-keys.ts';
import type { ChatKey, ChatPosition } from './cursor.ts';
import { createExcerpt, type Excerpt } from './excerpt.ts';

export const RECENT_CHAT_COUNT = 300;

/** pg_trgm can use its index only for a term with three consecutive letters or digits. */
const TRIGRAM_PATTERN = /[\p{L}\p{N}]{3}/u;

export interface ChatSearch {
  businessId: string;
  /** Folded and not empty. */
  term: string;
  filters: Condition[];
  cursor: ChatPosition | undefined;
  limit: number;
}

/** Two conditions on `chats` that select the same rows by different query plans. */
interface MatchConditions {
  /** Reads the rows of one chat at a time. Fast if many chats match. */
  byScan: SQL;
  /** Collects every match from a trigram index. Fast if few chats match. */
  byIndex: SQL | undefined;
}

/** The concatenation keeps the planner from reading the trigram index once for every chat. */
function excludeFromIndex(column: SQLWrapper): SQL {
  return sql`(${column} || '')`;
}

function createCustomerConditions(
  database: Database,
  { businessId, term }: ChatSearch,
): MatchConditions {
  const ownMatch = database
    .select({ id: customers.id })
    .from(customers)
    .where(
      and(
        eq(customers.id, chats.customerId),
        matchesCustomer(excludeFromIndex(customers.searchText), term),
      ),
    );
  const allMatches = database
    .select({ id: customers.id })
    .from(customers)
    .where(and(eq(customers.businessId, businessId), matchesCustomer(customers.searchText, term)));
  return {
    byScan: sql`${ownMatch} is not null`,
    byIndex: sql`${chats.customerId} = any(array${allMatches})`,
  };
}

function createMessageConditions(
  database: Database,
  { businessId, term }: ChatSearch,
): MatchConditions {
  const ownMatch = database
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(eq(messages.chatId, chats.id), containsText(excludeFromIndex(messages.searchText), term)),
    )
    .limit(1);
  const allMatches = database
    .select({ chatId: messages.chatId })
    .from(messages)
    .where(and(eq(messages.businessId, businessId), containsText(messages.searchText, term)));
  return {
    byScan: sql`${ownMatch} is not null`,
    byIndex: TRIGRAM_PATTERN.test(term) ? sql`${chats.id} = any(array${allMatches})` : undefined,
  };
}

/** Scans the most recent chats, and uses the index only if they do not fill the page. */
async function findMatchingChats(
  database: Database,
  scope: Condition[],
  { byScan, byIndex }: MatchConditions,
  limit: number,
): Promise<ChatKey[]> {
  const [boundary] = await selectChatKeys(database, scope, 1, RECENT_CHAT_COUNT - 1);
  const recentKeys = await selectChatKeys(
    database,
    [...scope, boundary && isAtLeastAsRecentAs(boundary), byScan],
    limit,
  );
  if (!boundary || !byIndex || recentKeys.length === limit) return recentKeys;

  const olderKeys = await selectChatKeys(
    database,
    [...scope, isOlderThan(boundary), byIndex],
    limit - recentKeys.length,
  );
  return [...recentKeys, ...olderKeys];
}

/** Returns the chats that match by name or phone, then those that match only by message text. */
export async function searchChats(database: Database, search: ChatSearch): Promise<ChatPosition[]> {
  const { filters, cursor, limit } = search;
  const positions: ChatPosition[] = [];

  async function appendSection(
    section: ChatPosition['section'],
    conditions: MatchConditions,
    exclusion?: SQL,
  ): Promise<void> {
    const scope = [
      ...filters,
      exclusion,
      cursor?.section === section ? isOlderThan(cursor) : undefined,
    ];
    const keys = await findMatchingChats(database, scope, conditions, limit - positions.length);
    positions.push(...keys.map((key) => ({ ...key, section })));
  }

  const customerConditions = createCustomerConditions(database, search);
  if (cursor?.section !== 'message') await appendSection('customer', customerConditions);
  if (positions.length < limit) {
    await appendSection(
      'message',
      createMessageConditions(database, search),
      sql`not (${customerConditions.byScan})`,
    );
  }
  return positions;
}

/** Returns, by chat id, the excerpt of each chat's latest message that contains `term`. */
export async function loadExcerpts(
  database: Database,
  chatIds: string[],
  term: string,
): Promise<Map<string, Excerpt>> {
  if (chatIds.length === 0) return new Map();
  const rows = await database
    .selectDistinctOn([messages.chatId], {
      chatId: messages.chatId,
      body: messages.body,
      foldedBody: sql<string>`${messages.searchText}`,
    })
    .from(messages)
    .where(
      and(
        inArray(messages.chatId, chatIds),
        containsText(excludeFromIndex(messages.searchText), term),
      ),
    )
    .orderBy(desc(messages.chatId), desc(messages.sequence));
  return new Map(
    rows.map(({ chatId, body, foldedBody }) => [chatId, createExcerpt(body, foldedBody, term)]),
  );
}
