import { addMinutes } from 'date-fns';
import { and, eq, exists, gt, inArray, isNull, lte, ne, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { CrmError, type CrmCredentials } from '../../adapters/crm/crm-provider.ts';
import type { Database } from '../../db/database.ts';
import { secrets } from '../../db/schema/channels.ts';
import { chats } from '../../db/schema/chats.ts';
import { crmContactSyncs, type CrmContactSync } from '../../db/schema/crm.ts';
import { customers, type Customer } from '../../db/schema/customers.ts';
import { integrations, type Integration } from '../../db/schema/integrations.ts';
import type { Dependencies } from '../../dependencies.ts';
import { logVisits } from './log-visits.ts';
import { syncContact } from './sync-contact.ts';

export const RETRY_DELAY_MINUTES = 2;
const LEASE_DURATION_MINUTES = 10;
/** No further customer starts after this time, so a batch on a slow CRM ends within its lease. */
const BATCH_DURATION_MINUTES = 1;
const MAX_INTEGRATIONS_PER_RUN = 10;
const MAX_CUSTOMERS_PER_BATCH = 25;

const credentialsSchema = z.object({ baseUrl: z.string(), apiKey: z.string() });

type SyncDependencies = Pick<
  Dependencies,
  'database' | 'crm' | 'cipher' | 'clock' | 'events' | 'logger'
>;

interface ClaimedIntegration {
  id: string;
  businessId: string;
  secretId: string;
  ciphertext: string;
}

/** For a CRM, `nextSyncAt` is the end of a process's lease or of the delay after a failure. */
function claimIntegrations(database: Database, now: Date): Promise<ClaimedIntegration[]> {
  const pendingSyncs = database
    .select()
    .from(crmContactSyncs)
    .where(
      and(
        eq(crmContactSyncs.integrationId, integrations.id),
        gt(crmContactSyncs.pendingChangeCount, 0),
      ),
    );
  const isDue = or(isNull(integrations.nextSyncAt), lte(integrations.nextSyncAt, now));
  const dueIds = database
    .select({ id: integrations.id })
    .from(integrations)
    .where(
      and(
        eq(integrations.kind, 'crm'),
        ne(integrations.status, 'disconnected'),
        isDue,
        exists(pendingSyncs),
      ),
    )
    .orderBy(sql`${integrations.lastSyncAt} nulls first`)
    .limit(MAX_INTEGRATIONS_PER_RUN)
    .for('no key update', { skipLocked: true });
  return database
    .update(integrations)
    .set({ nextSyncAt: addMinutes(now, LEASE_DURATION_MINUTES) })
    .from(secrets)
    .where(and(inArray(integrations.id, dueIds), eq(secrets.id, integrations.secretId)))
    .returning({
      id: integrations.id,
      businessId: integrations.businessId,
      secretId: secrets.id,
      ciphertext: secrets.ciphertext,
    });
}

async function hasOnlyHiddenChats(database: Database, customerId: string): Promise<boolean> {
  const rows = await database
    .select({ isHidden: chats.isHidden })
    .from(chats)
    .where(eq(chats.customerId, customerId));
  return rows.length > 0 && rows.every(({ isHidden }) => isHidden);
}

async function syncCustomer(
  dependencies: SyncDependencies,
  credentials: CrmCredentials,
  customer: Customer,
  sync: CrmContactSync,
): Promise<void> {
  if (await hasOnlyHiddenChats(dependencies.database, customer.id)) return;
  try {
    const contactId = await syncContact(dependencies, credentials, customer, sync);
    await logVisits(dependencies, credentials, { customerId: customer.id, contactId });
  } catch (error) {
    if (!(error instanceof CrmError) || error.kind !== 'rejected') throw error;
    // A revoked permission looks like a refused record, but fails this check.
    await dependencies.crm.verifyCredentials(credentials);
    // One refused record must not block the others. Its next change tries again.
    dependencies.logger.warn({ err: error, customerId: customer.id }, 'CRM refused a customer');
  }
}

async function syncBatch(
  dependencies: SyncDependencies,
  integration: ClaimedIntegration,
): Promise<void> {
  const { database, cipher, clock } = dependencies;
  const credentials = credentialsSchema.parse(JSON.parse(cipher.decrypt(integration.ciphertext)));
  const deadline = addMinutes(clock.now(), BATCH_DURATION_MINUTES);
  const rows = await database
    .select({ customer: customers, sync: crmContactSyncs })
    .from(crmContactSyncs)
    .innerJoin(customers, eq(customers.id, crmContactSyncs.customerId))
    .where(
      and(
        eq(crmContactSyncs.integrationId, integration.id),
        gt(crmContactSyncs.pendingChangeCount, 0),
      ),
    )
    .limit(MAX_CUSTOMERS_PER_BATCH);

  for (const { customer, sync } of rows) {
    await syncCustomer(dependencies, credentials, customer, sync);
    await database
      .update(crmContactSyncs)
      .set({
        pendingChangeCount: sql`greatest(${crmContactSyncs.pendingChangeCount} - ${sync.pendingChangeCount}, 0)`,
      })
      .where(eq(crmContactSyncs.customerId, customer.id));
    if (clock.now() > deadline) return;
  }
}

async function recordOutcome(
  { database, events }: SyncDependencies,
  { id, businessId, secretId }: ClaimedIntegration,
  outcome: Partial<Integration>,
): Promise<void> {
  // A disconnect or a reconnect during the batch replaces secretId, and its status must stay.
  await database
    .update(integrations)
    .set(outcome)
    .where(and(eq(integrations.id, id), eq(integrations.secretId, secretId)));
  events.publish({ type: 'resource.changed', businessId, resource: 'integrations' });
}

async function syncIntegration(
  dependencies: SyncDependencies,
  integration: ClaimedIntegration,
): Promise<void> {
  const { clock, logger } = dependencies;
  try {
    await syncBatch(dependencies, integration);
    await recordOutcome(dependencies, integration, {
      status: 'connected',
      lastError: null,
      lastSyncAt: clock.now(),
      nextSyncAt: null,
    });
  } catch (error) {
    const isProviderFailure = error instanceof CrmError;
    logger[isProviderFailure ? 'warn' : 'error'](
      { err: error, integrationId: integration.id },
      'CRM sync failed',
    );
    const nextSyncAt = addMinutes(clock.now(), RETRY_DELAY_MINUTES);
    await recordOutcome(
      dependencies,
      integration,
      isProviderFailure ? { status: 'error', lastError: error.kind, nextSyncAt } : { nextSyncAt },
    );
  }
}

/** Sends pending changes to each connected CRM. It runs outside the job queue that replies use. */
export async function syncCrms(dependencies: SyncDependencies): Promise<void> {
  const claimedIntegrations = await claimIntegrations(
    dependencies.database,
    dependencies.clock.now(),
  );
  await Promise.all(
    claimedIntegrations.map((integration) => syncIntegration(dependencies, integration)),
  );
}
