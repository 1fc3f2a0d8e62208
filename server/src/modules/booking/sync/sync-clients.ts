import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { ExternalClient } from '../../../adapters/booking/booking-provider.ts';
import type { Database } from '../../../db/database.ts';
import { visits } from '../../../db/schema/booking.ts';
import { customers } from '../../../db/schema/customers.ts';
import { splitIntoBatches } from './batches.ts';

/** Maps the provider's client ids to customer ids. */
export async function loadCustomerIds(
  database: Database,
  businessId: string,
): Promise<Map<string | null, string>> {
  // A customer who was merged from two clients has the second client's id only on her visits.
  const visitRows = await database
    .selectDistinct({ clientId: visits.externalClientId, customerId: visits.customerId })
    .from(visits)
    .where(and(eq(visits.businessId, businessId), isNotNull(visits.externalClientId)));
  const customerRows = await database
    .select({ clientId: customers.bookingClientId, customerId: customers.id })
    .from(customers)
    .where(and(eq(customers.businessId, businessId), isNotNull(customers.bookingClientId)));
  return new Map(
    [...visitRows, ...customerRows].map(({ clientId, customerId }) => [clientId, customerId]),
  );
}

/** Restores the link to a client that Foyer created. Returns false if its customer is gone. */
async function relinkCreatedClient(
  transaction: Database,
  businessId: string,
  { customerId, externalId }: ExternalClient,
): Promise<boolean> {
  if (customerId === null) return false;
  const { rowCount } = await transaction
    .update(customers)
    .set({ bookingClientId: externalId })
    .where(and(eq(customers.id, customerId), eq(customers.businessId, businessId)));
  return rowCount === 1;
}

/**
 * Adds each unknown client as a customer without a chat. Returns the ids of the chat customers
 * whose verified phone one of those clients has.
 */
export async function importClients(
  transaction: Database,
  businessId: string,
  clients: ExternalClient[],
): Promise<string[]> {
  const customerIds = await loadCustomerIds(transaction, businessId);
  const newCustomers: (typeof customers.$inferInsert)[] = [];
  for (const client of clients) {
    if (
      customerIds.has(client.externalId) ||
      (await relinkCreatedClient(transaction, businessId, client))
    )
      continue;
    newCustomers.push({
      businessId,
      name: client.name,
      phone: client.phone,
      bookingClientId: client.externalId,
    });
  }
  for (const batch of splitIntoBatches(newCustomers))
    await transaction.insert(customers).values(batch);

  const newPhones = newCustomers.map(({ phone }) => phone);
  const linkableCustomers = await transaction
    .select({ id: customers.id })
    .from(customers)
    .where(
      and(
        eq(customers.businessId, businessId),
        customers.isPhoneVerified,
        isNull(customers.bookingClientId),
        sql`${customers.phone} = any(${sql.param(newPhones)})`,
      ),
    );
  return linkableCustomers.map(({ id }) => id);
}
