import { and, asc, eq, exists, not, notInArray, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { chats } from '../../db/schema/chats.ts';
import { customers } from '../../db/schema/customers.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Page } from '../../http/schemas.ts';
import { customerSummaryColumns } from './customer-view.ts';
import type { CustomerListQuery, CustomerSummary } from './schemas.ts';
import { foldSearchTerm, matchesCustomer } from './search-term.ts';

function isSortedAfter(database: Database, businessId: string, customerId: string): SQL {
  const sortKey = database
    .select({ searchText: customers.searchText, id: customers.id })
    .from(customers)
    .where(and(eq(customers.id, customerId), eq(customers.businessId, businessId)));
  return sql`(${customers.searchText}, ${customers.id}) > ${sortKey}`;
}

/** False for a person who has chats, all of them marked "Not a customer". */
function isVisibleCustomer(database: Database, businessId: string): SQL | undefined {
  const hiddenChats = database
    .select({ customerId: chats.customerId })
    .from(chats)
    .where(and(eq(chats.businessId, businessId), eq(chats.isHidden, true)));
  const ownVisibleChats = database
    .select({ id: chats.id })
    .from(chats)
    .where(and(eq(chats.customerId, customers.id), not(chats.isHidden)));
  return or(notInArray(customers.id, hiddenChats), exists(ownVisibleChats));
}

/** Lists customers by name. The cursor is the id of the previous page's last customer. */
export async function listCustomers(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  businessId: string,
  { search, cursor, limit }: CustomerListQuery,
): Promise<Page<CustomerSummary>> {
  const term = await foldSearchTerm(database, search);
  const rows = await database
    .select(customerSummaryColumns)
    .from(customers)
    .where(
      and(
        eq(customers.businessId, businessId),
        isVisibleCustomer(database, businessId),
        term ? matchesCustomer(customers.searchText, term) : undefined,
        cursor ? isSortedAfter(database, businessId, cursor) : undefined,
      ),
    )
    .orderBy(asc(customers.searchText), asc(customers.id))
    .limit(limit + 1)
    .execute({ now: clock.now() });

  const lastItem = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: lastItem?.id ?? null };
}
