import { addMinutes } from 'date-fns';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { CrmError, type CrmCredentials } from '../../adapters/crm/crm-provider.ts';
import type { Database } from '../../db/database.ts';
import { visits } from '../../db/schema/booking.ts';
import { channels } from '../../db/schema/channels.ts';
import { chats } from '../../db/schema/chats.ts';
import { crmContactSyncs, type CrmContactSync } from '../../db/schema/crm.ts';
import { customers, type Customer } from '../../db/schema/customers.ts';
import { integrations } from '../../db/schema/integrations.ts';
import type { Dependencies } from '../../dependencies.ts';
import { logVisits } from './log-visits.ts';
import { syncContact } from './sync-contact.ts';

/** No further customer starts after this time, so a batch on a slow CRM ends within its lease. */
const BATCH_DURATION_MINUTES = 1;
const MAX_CUSTOMERS_PER_BATCH = 25;

export type CustomerSyncDependencies = Pick<Dependencies, 'database' | 'crm' | 'clock' | 'logger'>;

interface CrmConnection {
  integrationId: string;
  /** A disconnect or a reconnect replaces it. */
  secretId: string;
  credentials: CrmCredentials;
}

interface PendingCustomer {
  customer: Customer;
  sync: CrmContactSync;
}

/** Takes the least recently attempted one, so that a customer who always fails blocks no other. */
async function findPendingCustomer(
  database: Database,
  { integrationId, secretId }: CrmConnection,
): Promise<PendingCustomer | undefined> {
  const [row] = await database
    .select({ customer: customers, sync: crmContactSyncs })
    .from(crmContactSyncs)
    .innerJoin(customers, eq(customers.id, crmContactSyncs.customerId))
    .innerJoin(integrations, eq(integrations.id, crmContactSyncs.integrationId))
    .where(
      and(
        eq(integrations.id, integrationId),
        eq(integrations.secretId, secretId),
        gt(crmContactSyncs.pendingChangeCount, 0),
      ),
    )
    .orderBy(sql`${crmContactSyncs.lastAttemptAt} nulls first`)
    .limit(1);
  return row;
}

async function isEligibleForCrm(database: Database, customerId: string): Promise<boolean> {
  const customerChats = await database
    .select({ isHidden: chats.isHidden, channelKind: channels.kind })
    .from(chats)
    .innerJoin(channels, eq(channels.id, chats.channelId))
    .where(eq(chats.customerId, customerId));
  if (customerChats.length === 0) return true;

  const visibleChats = customerChats.filter(({ isHidden }) => !isHidden);
  if (visibleChats.length === 0) return false;
  if (visibleChats.some(({ channelKind }) => channelKind !== 'telegram_business')) return true;

  // The owner's own Telegram account also receives private chats, so only a visit marks a customer.
  const visitCount = await database.$count(
    visits,
    and(eq(visits.customerId, customerId), ne(visits.status, 'pending')),
  );
  return visitCount > 0;
}

async function syncCustomer(
  dependencies: CustomerSyncDependencies,
  credentials: CrmCredentials,
  { customer, sync }: PendingCustomer,
): Promise<void> {
  if (!(await isEligibleForCrm(dependencies.database, customer.id))) return;
  try {
    const contactId = await syncContact(dependencies, credentials, customer, sync);
    await logVisits(dependencies, credentials, { customerId: customer.id, contactId });
  } catch (error) {
    if (!(error instanceof CrmError) || error.kind !== 'rejected') throw error;
    // A revoked permission looks like a refused record, but fails this check.
    await dependencies.crm.verifyCredentials(credentials);
    // The same values would be refused again, so the next attempt is at the customer's next change.
    dependencies.logger.warn({ err: error, customerId: customer.id }, 'CRM refused a customer');
  }
}

/** Sends one batch of changed customers. A failure of the CRM rejects and leaves the rest pending. */
export async function syncCustomers(
  dependencies: CustomerSyncDependencies,
  connection: CrmConnection,
): Promise<void> {
  const { database, clock } = dependencies;
  const deadline = addMinutes(clock.now(), BATCH_DURATION_MINUTES);

  for (let index = 0; index < MAX_CUSTOMERS_PER_BATCH && clock.now() < deadline; index++) {
    const pendingCustomer = await findPendingCustomer(database, connection);
    if (!pendingCustomer) return;
    const { customerId, pendingChangeCount } = pendingCustomer.sync;
    const isCustomerRow = eq(crmContactSyncs.customerId, customerId);

    await database.update(crmContactSyncs).set({ lastAttemptAt: clock.now() }).where(isCustomerRow);
    await syncCustomer(dependencies, connection.credentials, pendingCustomer);
    await database
      .update(crmContactSyncs)
      .set({
        pendingChangeCount: sql`greatest(${crmContactSyncs.pendingChangeCount} - ${pendingChangeCount}, 0)`,
      })
      .where(isCustomerRow);
  }
}
