import { and, eq, isNotNull, isNull, not, sql } from 'drizzle-orm';
import type { ExternalClient } from '../../../adapters/booking/booking-provider.ts';
import { splitIntoBatches } from '../../../batches.ts';
import type { Database } from '../../../db/database.ts';
import { bookingClients, type BookingClient } from '../../../db/schema/booking.ts';
import { customers } from '../../../db/schema/customers.ts';
import type { Integration } from '../../../db/schema/integrations.ts';
import { enqueueCrmSync, enqueueCrmSyncs } from '../../crm/enqueue-crm-sync.ts';

/** Keyed by the provider's client id. */
export async function loadBookingClients(
  database: Database,
  integrationId: string,
): Promise<Map<string, BookingClient>> {
  const rows = await database
    .select()
    .from(bookingClients)
    .where(eq(bookingClients.integrationId, integrationId));
  return new Map(rows.map((row) => [row.externalId, row]));
}

/** Maps each bookingClientId of the business to its customer's id. */
async function loadLinkedCustomerIds(
  database: Database,
  businessId: string,
): Promise<Map<string | null, string>> {
  const rows = await database
    .select({ id: customers.id, bookingClientId: customers.bookingClientId })
    .from(customers)
    .where(and(eq(customers.businessId, businessId), isNotNull(customers.bookingClientId)));
  return new Map(rows.map(({ id, bookingClientId }) => [bookingClientId, id]));
}

/** Links a client that Foyer created for a booking that then failed. Returns its customer's id. */
async function linkCreatedClient(
  transaction: Database,
  businessId: string,
  { customerId, externalId }: ExternalClient,
): Promise<string | undefined> {
  if (customerId === null) return undefined;
  const [customer] = await transaction
    .update(customers)
    .set({ bookingClientId: externalId })
    .where(and(eq(customers.id, customerId), eq(customers.businessId, businessId)))
    .returning({ id: customers.id });
  return customer?.id;
}

/** A client that belongs to no customer yet becomes a customer without a chat. */
async function importClients(
  transaction: Database,
  { id: integrationId, businessId }: Integration,
  clients: ExternalClient[],
): Promise<void> {
  const linkedCustomerIds = await loadLinkedCustomerIds(transaction, businessId);
  const customerRows: (typeof customers.$inferInsert)[] = [];
  const clientRows: BookingClient[] = [];
  for (const client of clients) {
    const { externalId, name, phone } = client;
    let customerId =
      linkedCustomerIds.get(externalId) ??
      (await linkCreatedClient(transaction, businessId, client));
    if (customerId === undefined) {
      customerId = crypto.randomUUID();
      customerRows.push({ id: customerId, businessId, name, phone, bookingClientId: externalId });
    }
    clientRows.push({ integrationId, externalId, customerId, name, phone });
  }
  for (const batch of splitIntoBatches(customerRows)) {
    const rows = await transaction.insert(customers).values(batch).returning({ id: customers.id });
    const customerIds = rows.map(({ id }) => id);
    await enqueueCrmSyncs(transaction, businessId, customerIds);
  }
  // A booking that completes during the sync stores its client itself.
  for (const batch of splitIntoBatches(clientRows)) {
    await transaction.insert(bookingClients).values(batch).onConflictDoNothing();
  }
}

/** Copies only the edited fields, so that an edit made in Foyer stays. A verified phone always stays. */
async function copyClientEdit(
  transaction: Database,
  businessId: string,
  knownClient: BookingClient,
  { name, phone }: ExternalClient,
): Promise<void> {
  const { integrationId, externalId, customerId } = knownClient;
  // A customer who was merged from several clients follows the one that her visits are booked for.
  const isCustomer = and(eq(customers.id, customerId), eq(customers.bookingClientId, externalId));
  if (name !== knownClient.name) {
    await transaction.update(customers).set({ name }).where(isCustomer);
  }
  if (phone !== knownClient.phone && phone !== null) {
    await transaction
      .update(customers)
      .set({ phone })
      .where(and(isCustomer, not(customers.isPhoneVerified)));
  }
  await transaction
    .update(bookingClients)
    .set({ name, phone })
    .where(
      and(
        eq(bookingClients.integrationId, integrationId),
        eq(bookingClients.externalId, externalId),
      ),
    );
  await enqueueCrmSync(transaction, { businessId, customerId });
}

/** Copies the provider's clients to customers. Returns those that are new or edited. */
export async function saveClients(
  transaction: Database,
  integration: Integration,
  clients: ExternalClient[],
): Promise<ExternalClient[]> {
  const knownClients = await loadBookingClients(transaction, integration.id);
  const newClients: ExternalClient[] = [];
  const editedClients: ExternalClient[] = [];
  for (const client of clients) {
    const knownClient = knownClients.get(client.externalId);
    if (!knownClient) {
      newClients.push(client);
    } else if (client.name !== knownClient.name || client.phone !== knownClient.phone) {
      await copyClientEdit(transaction, integration.businessId, knownClient, client);
      editedClients.push(client);
    }
  }
  if (newClients.length > 0) await importClients(transaction, integration, newClients);
  return [...newClients, ...editedClients];
}

/** Returns the ids of the unlinked chat customers whose verified phone one of `clients` has. */
export async function listLinkableCustomerIds(
  database: Database,
  businessId: string,
  clients: ExternalClient[],
): Promise<string[]> {
  const rows = await database
    .select({ id: customers.id })
    .from(customers)
    .where(
      and(
        eq(customers.businessId, businessId),
        customers.isPhoneVerified,
        isNull(customers.bookingClientId),
        sql`${customers.phone} = any(${sql.param(clients.map(({ phone }) => phone))})`,
      ),
    );
  return rows.map(({ id }) => id);
}
