import {
  and,
  eq,
  isNotNull,
  isNull,
  notInArray,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { chats } from '../../db/schema/chats.ts';
import { customers } from '../../db/schema/customers.ts';
import { getSearchKeys, isSearchable, messages } from '../../db/schema/messages.ts';
import { containsText, matchesCustomer } from '../customers/search-term.ts';
import { isAtLeastAsRecentAs, isOlderThan, selectChatKeys, type Condition } from './chat-keys.ts';
import type { ChatKey, ChatPosition } from './cursor.ts';

export const SCAN_BATCH_SIZE = 100;
export const MAX_SCAN_BATCH_COUNT = 10;

/** Below this many matches per batch, the index fills a page sooner than further batches. */
const MIN_BATCH_MATCH_COUNT = 3;

interface ChatSearch {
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
  byScan: Condition;
  /** Collects every match of the business from a search index. Fast if few chats match. */
  byIndex: Condition;
}

/** The concatenation keeps the planner from reading the column's index once for every chat. */
function excludeFromIndex(column: SQLWrapper): SQL {
  return sql`(${column} || '')`;
}

function matchesMessage(term: string): Condition {
  return and(isSearchable(messages), containsText(messages.searchText, term));
}

export function isOwnMatchingMessage(term: string): Condition {
  return and(eq(messages.chatId, chats.id), matchesMessage(term));
}

function createMatchConditions(
  database: Database,
  { businessId, term }: ChatSearch,
): Record<ChatPosition['section'], MatchConditions> {
  const ownCustomer = database
    .select({ id: customers.id })
    .from(customers)
    .where(
      and(
        eq(customers.id, chats.customerId),
        matchesCustomer(excludeFromIndex(customers.searchText), term),
      ),
    );
  const allCustomers = database
    .select({ id: customers.id })
    .from(customers)
    .where(and(eq(customers.businessId, businessId), matchesCustomer(customers.searchText, term)));
  const ownMessage = database
    .select({ id: messages.id })
    .from(messages)
    .where(isOwnMatchingMessage(term))
    .limit(1);
  const allMessages = database
    .select({ chatId: messages.chatId })
    .from(messages)
    .where(
      and(
        sql`${getSearchKeys(messages)} @@ get_search_query(${businessId}, ${term})`,
        eq(messages.businessId, businessId),
        matchesMessage(term),
      ),
    );

  // Unlike EXISTS and IN, scalar and array subqueries cannot be rewritten into another plan.
  return {
    customer: {
      byScan: isNotNull(ownCustomer),
      byIndex: sql`${chats.customerId} = any(array${allCustomers})`,
    },
    message: {
      byScan: and(isNotNull(ownMessage), isNull(ownCustomer)),
      byIndex: and(
        sql`${chats.id} = any(array${allMessages})`,
        notInArray(chats.customerId, allCustomers),
      ),
    },
  };
}

/** Scans recent chats in batches for as long as matches are frequent, and then uses the index. */
async function findMatchingChats(
  database: Database,
  scope: Condition[],
  { byScan, byIndex }: MatchConditions,
  limit: number,
): Promise<ChatKey[]> {
  const keys: ChatKey[] = [];
  let unscannedScope = scope;

  for (let batchNumber = 1; batchNumber <= MAX_SCAN_BATCH_COUNT; batchNumber++) {
    const [batchEnd] = await selectChatKeys(database, unscannedScope, 1, SCAN_BATCH_SIZE - 1);
    const batchKeys = await selectChatKeys(
      database,
      [...unscannedScope, batchEnd && isAtLeastAsRecentAs(batchEnd), byScan],
      limit - keys.length,
    );
    keys.push(...batchKeys);
    if (!batchEnd || keys.length === limit) return keys;

    unscannedScope = [...scope, isOlderThan(batchEnd)];
    if (keys.length / batchNumber < MIN_BATCH_MATCH_COUNT) break;
  }

  return [
    ...keys,
    ...(await selectChatKeys(database, [...unscannedScope, byIndex], limit - keys.length)),
  ];
}

/** Returns the chats that match by name or phone, then those that match only by message text. */
export async function searchChats(database: Database, search: ChatSearch): Promise<ChatPosition[]> {
  const { filters, cursor, limit } = search;
  const conditions = createMatchConditions(database, search);

  async function searchSection(
    section: ChatPosition['section'],
    sectionLimit: number,
  ): Promise<ChatPosition[]> {
    const scope = [...filters, cursor?.section === section ? isOlderThan(cursor) : undefined];
    const keys = await findMatchingChats(database, scope, conditions[section], sectionLimit);
    return keys.map((key) => ({ ...key, section }));
  }

  const customerMatches =
    cursor?.section === 'message' ? [] : await searchSection('customer', limit);
  if (customerMatches.length === limit) return customerMatches;
  return [...customerMatches, ...(await searchSection('message', limit - customerMatches.length))];
}
