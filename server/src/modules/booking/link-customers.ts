import { and, eq, exists, isNotNull, isNull, ne, not, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { chats } from '../../db/schema/chats.ts';
import { customers, type Customer } from '../../db/schema/customers.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishCustomerVisits } from './commit-visit-change.ts';
import { mergeCustomers } from './merge-customers.ts';

/** The booking clients and manually added customers who have the verified phone of customerId. */
const getMatchesQuery = definePreparedQuery((database) => {
  const verifiedCustomer = alias(customers, 'verified_customer');
  const hasChat = exists(
    database.select({ id: chats.id }).from(chats).where(eq(chats.customerId, customers.id)),
  );
  return database
    .select({
      id: customers.id,
      name: customers.name,
      hasChat: hasChat.mapWith(Boolean),
    })
    .from(verifiedCustomer)
    .innerJoin(
      customers,
      and(
        eq(customers.businessId, verifiedCustomer.businessId),
        eq(customers.phone, verifiedCustomer.phone),
        ne(customers.id, verifiedCustomer.id),
      ),
    )
    .where(
      and(
        eq(verifiedCustomer.id, sql.placeholder('customerId')),
        verifiedCustomer.isPhoneVerified,
        isNull(verifiedCustomer.bookingClientId),
        or(isNotNull(customers.bookingClientId), not(hasChat)),
      ),
    )
    .limit(2)
    .prepare('find_customers_by_verified_phone');
});

/** A match that has a chat may only have typed the number, so linking it is left to staff. */
async function findOnlyMatch(
  database: Database,
  customerId: string,
): Promise<Pick<Customer, 'id' | 'name'> | undefined> {
  const [match, otherMatch] = await getMatchesQuery(database).execute({ customerId });
  return otherMatch || match?.hasChat ? undefined : match;
}

/**
 * Merges into a chat customer the one existing customer who has her platform-verified phone. She
 * keeps her id and takes the name under which the business knows her. If this returns true, call
 * announceCustomerLink after the commit.
 */
export async function linkCustomerByPhone(
  database: Database,
  customerId: string,
  now: Date,
): Promise<boolean> {
  const match = await findOnlyMatch(database, customerId);
  if (!match) return false;

  return database.transaction(async (transaction) => {
    const lockedRows = await transaction
      .select({ id: customers.id })
      .from(customers)
      .where(eq(customers.id, match.id))
      .for('update');
    // A concurrent call has merged and deleted the match.
    if (lockedRows.length === 0) return false;
    await transaction
      .update(customers)
      .set({ name: match.name })
      .where(eq(customers.id, customerId));
    await mergeCustomers(transaction, { targetId: customerId, sourceId: match.id, now });
    return true;
  });
}

export async function announceCustomerLink(
  dependencies: Pick<Dependencies, 'database' | 'events' | 'messengers'>,
  { businessId, customerId }: { businessId: string; customerId: string },
): Promise<void> {
  dependencies.events.publish({ type: 'resource.changed', businessId, resource: 'customers' });
  await publishCustomerVisits(dependencies, { businessId, customerId });
}
