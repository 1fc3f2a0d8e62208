import { addMinutes } from 'date-fns';
import { and, eq, exists, gt, inArray, isNull, lte, ne, or, sql } from 'drizzle-orm';
import { CrmError } from '../../adapters/crm/crm-provider.ts';
import type { Database } from '../../db/database.ts';
import { secrets } from '../../db/schema/channels.ts';
import { crmContactSyncs } from '../../db/schema/crm.ts';
import { integrations, type Integration } from '../../db/schema/integrations.ts';
import type { Dependencies } from '../../dependencies.ts';
import { decryptIntegrationCredentials } from '../businesses/secrets.ts';
import { syncCustomers, type CustomerSyncDependencies } from './sync-customers.ts';

export const RETRY_DELAY_MINUTES = 2;
const LEASE_DURATION_MINUTES = 10;
const MAX_INTEGRATIONS_PER_RUN = 10;

type SyncDependencies = CustomerSyncDependencies & Pick<Dependencies, 'cipher' | 'events'>;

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
  const { cipher, clock, logger } = dependencies;
  const { id: integrationId, secretId, ciphertext } = integration;
  try {
    const credentials = decryptIntegrationCredentials(cipher, ciphertext);
    await syncCustomers(dependencies, { integrationId, secretId, credentials });
    await recordOutcome(dependencies, integration, {
      status: 'connected',
      lastError: null,
      lastSyncAt: clock.now(),
      nextSyncAt: null,
    });
  } catch (error) {
    const nextSyncAt = addMinutes(clock.now(), RETRY_DELAY_MINUTES);
    if (error instanceof CrmError) {
      logger.warn({ err: error, integrationId }, 'CRM request failed');
      await recordOutcome(dependencies, integration, {
        status: 'error',
        lastError: error.kind,
        nextSyncAt,
      });
    } else {
      logger.error({ err: error, integrationId }, 'CRM sync failed');
      await recordOutcome(dependencies, integration, { nextSyncAt });
    }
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
