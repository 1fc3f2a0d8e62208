import { addMilliseconds, subDays } from 'date-fns';
import { and, eq, inArray, lte } from 'drizzle-orm';
import {
  BookingProviderError,
  type ExternalBookingProvider,
  type ExternalClient,
} from '../../../adapters/booking/booking-provider.ts';
import { integrations, type Integration } from '../../../db/schema/integrations.ts';
import type { PeriodicTask } from '../../../jobs/periodic-task.ts';
import {
  callProvider,
  findBookingConnection,
  type BookingDependencies,
} from '../booking-connection.ts';
import { announceCustomerLink, linkCustomerByPhone } from '../link-customers.ts';
import { listTimezones, saveCatalog } from './sync-catalog.ts';
import { listLinkableCustomerIds, loadBookingClients, saveClients } from './sync-clients.ts';
import { listKnownVisits, syncVisits } from './sync-visits.ts';

export const SYNC_INTERVAL_MS = 120_000;
const HISTORY_DAY_COUNT = 365;
const MAX_CLAIM_COUNT = 50;

async function linkAndPublishClients(
  dependencies: BookingDependencies,
  businessId: string,
  changedClients: ExternalClient[],
): Promise<void> {
  if (changedClients.length === 0) return;
  const customerIds = await listLinkableCustomerIds(
    dependencies.database,
    businessId,
    changedClients,
  );
  for (const customerId of customerIds) {
    if (await linkCustomerByPhone(dependencies.database, customerId, dependencies.clock.now())) {
      await announceCustomerLink(dependencies, { businessId, customerId });
    }
  }
  for (const resource of ['customers', 'chats', 'visits'] as const) {
    dependencies.events.publish({ type: 'resource.changed', businessId, resource });
  }
}

async function copyProviderData(
  dependencies: BookingDependencies,
  integration: Integration,
  secretId: string,
  provider: ExternalBookingProvider,
): Promise<void> {
  const { database, clock, events } = dependencies;
  const { businessId } = integration;
  const startedAt = clock.now();
  const from = integration.lastSyncAt
    ? subDays(integration.lastSyncAt, 1)
    : subDays(startedAt, HISTORY_DAY_COUNT);
  // A disconnect or a reconnect during this sync replaces the secret.
  const isSameConnection = and(
    eq(integrations.id, integration.id),
    eq(integrations.secretId, secretId),
  );

  const knownVisits = await listKnownVisits(database, integration, from);
  const appointments = await provider.listAppointments(from);
  const [externalCatalog, clients] = await Promise.all([
    provider.getCatalog(),
    provider.listClients(),
  ]);

  const imported = await database.transaction(async (transaction) => {
    // The row lock keeps two syncs from importing one client twice.
    const lockedRows = await transaction
      .select({ id: integrations.id })
      .from(integrations)
      .where(isSameConnection)
      .for('no key update');
    if (lockedRows.length === 0) return null;
    return {
      catalog: await saveCatalog(transaction, integration.id, externalCatalog),
      changedClients: await saveClients(transaction, integration, clients),
    };
  });
  if (!imported) return;

  await linkAndPublishClients(dependencies, businessId, imported.changedClients);
  const references = {
    ...imported.catalog,
    clients: await loadBookingClients(database, integration.id),
  };
  await syncVisits(dependencies, {
    integration,
    provider,
    knownVisits,
    appointments,
    references,
    from,
  });

  await database
    .update(integrations)
    .set({
      status: 'connected',
      lastError: null,
      lastSyncAt: startedAt,
      timezones: listTimezones(externalCatalog),
    })
    .where(isSameConnection);
  events.publish({ type: 'resource.changed', businessId, resource: 'integrations' });
  events.publish({ type: 'resource.changed', businessId, resource: 'calendar' });
}

/** Copies the catalog, clients and visits of the business's external provider, if it has one. */
export async function syncBooking(
  dependencies: BookingDependencies,
  businessId: string,
): Promise<void> {
  const connection = await findBookingConnection(dependencies, businessId);
  if (!connection?.externalProvider) return;
  const { integration, externalProvider } = connection;
  const { secretId } = integration;
  if (secretId === null) return;
  try {
    await callProvider(dependencies, connection, () =>
      copyProviderData(dependencies, integration, secretId, externalProvider),
    );
  } catch (error) {
    // callProvider has reported the failure.
    if (!(error instanceof BookingProviderError)) throw error;
  }
}

/** Advancing nextSyncAt claims an integration. A failed or killed sync is repeated at that time. */
async function startDueSyncs(dependencies: BookingDependencies): Promise<void> {
  const { database, clock, backgroundTasks } = dependencies;
  const now = clock.now();
  const dueIds = database
    .select({ id: integrations.id })
    .from(integrations)
    .where(and(eq(integrations.kind, 'booking'), lte(integrations.nextSyncAt, now)))
    .orderBy(integrations.nextSyncAt)
    .limit(MAX_CLAIM_COUNT)
    .for('no key update', { skipLocked: true });
  const claimedRows = await database
    .update(integrations)
    .set({ nextSyncAt: addMilliseconds(now, SYNC_INTERVAL_MS) })
    .where(inArray(integrations.id, dueIds))
    .returning({ businessId: integrations.businessId });
  for (const { businessId } of claimedRows) {
    backgroundTasks.start('sync-booking', () => syncBooking(dependencies, businessId));
  }
}

export const syncBookingTask: PeriodicTask = {
  name: 'sync-booking',
  intervalMs: 2000,
  run: startDueSyncs,
};
