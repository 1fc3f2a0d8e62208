import { and, asc, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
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
