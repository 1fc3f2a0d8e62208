import {
  and,
  desc,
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

export const SAMPLE_CHAT_COUNT = 100;
const SAMPLE_MESSAGE_COUNT = 20;
/** With fewer matching chats in the sample, the index fills a page sooner than a scan. */
export const MIN_SAMPLE_MATCH_COUNT = 4;
export const MAX_SCAN_CHAT_COUNT = 1500;

interface ChatSearch {
  businessId: string;
  /** Folded and not empty. */
  term: string;
  filters: Condition[];
  cursor: ChatPosition | undefined;
  limit: number;
}

/** Conditions on `chats`. byScan and byIndex select the same rows by different query plans. */
interface MatchConditions {
  /** Approximates byScan, at a cost that does not grow with a chat's length. */
  bySample: Condition;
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
    .where(and(eq(messages.chatId, chats.id), matchesMessage(term)))
    .limit(1);
  const latestMessages = database
    .select({ searchText: messages.searchText })
    .from(messages)
    .where(eq(messages.chatId, chats.id))
    .orderBy(desc(messages.sequence))
    .limit(SAMPLE_MESSAGE_COUNT)
    .as('latest_messages');
  const ownLatestMessage = database
    .select({ searchText: latestMessages.searchText })
    .from(latestMessages)
    .where(containsText(latestMessages.searchText, term))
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
      bySample: isNotNull(ownCustomer),
      byScan: isNotNull(ownCustomer),
      byIndex: sql`${chats.customerId} = any(array${allCustomers})`,
    },
    message: {
      bySample: isNotNull(ownLatestMessage),
      byScan: and(isNotNull(ownMessage), isNull(ownCustomer)),
      byIndex: and(
        sql`${chats.id} = any(array${allMessages})`,
        notInArray(chats.customerId, allCustomers),
      ),
    },
  };
}

/** Scans the recent chats if a sample of them has many matches, and otherwise uses the index. */
async function findMatchingChats(
  database: Database,
  scope: Condition[],
  { bySample, byScan, byIndex }: MatchConditions,
  limit: number,
): Promise<ChatKey[]> {
  const selectKeys = (conditions: Condition[], keyCount: number): Promise<ChatKey[]> =>
    selectChatKeys(database, [...scope, ...conditions], keyCount);

  const [sampleEnd] = await selectChatKeys(database, scope, 1, SAMPLE_CHAT_COUNT - 1);
  if (!sampleEnd) return selectKeys([byScan], limit);

  const sampleKeys = await selectKeys(
    [isAtLeastAsRecentAs(sampleEnd), bySample],
    MIN_SAMPLE_MATCH_COUNT,
  );
  if (sampleKeys.length < MIN_SAMPLE_MATCH_COUNT) return selectKeys([byIndex], limit);

  const [scanEnd] = await selectChatKeys(database, scope, 1, MAX_SCAN_CHAT_COUNT - 1);
  const keys = await selectKeys([scanEnd && isAtLeastAsRecentAs(scanEnd), byScan], limit);
  if (!scanEnd || keys.length === limit) return keys;
  return [...keys, ...(await selectKeys([isOlderThan(scanEnd), byIndex], limit - keys.length))];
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
