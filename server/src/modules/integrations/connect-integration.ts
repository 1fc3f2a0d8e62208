import { and, eq, isNotNull } from 'drizzle-orm';
import {
  BookingProviderError,
  type ExternalCatalog,
} from '../../adapters/booking/booking-provider.ts';
import { CrmError } from '../../adapters/crm/crm-provider.ts';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { bookingClients, services, specialists, visits } from '../../db/schema/booking.ts';
import { secrets } from '../../db/schema/channels.ts';
import { customers } from '../../db/schema/customers.ts';
import {
  integrations,
  type Integration,
  type IntegrationProvider,
} from '../../db/schema/integrations.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createExternalProvider } from '../booking/booking-connection.ts';
import { listTimezones, saveCatalog } from '../booking/sync/sync-catalog.ts';
import { getBusiness, lockBusiness } from '../businesses/businesses.ts';
import { insertSecret, type IntegrationCredentials } from '../businesses/secrets.ts';
import { enqueueFullCrmSync } from '../crm/enqueue-crm-sync.ts';
import { isSameSite, normalizeBaseUrl } from './base-url.ts';
import { publishConnectionChange, rescheduleReminders } from './connection-change.ts';
import { createConnectionFailedError, createOtherProviderConnectedError } from './errors.ts';
import { toIntegrationView } from './integration-views.ts';
import type { ConnectIntegrationRequest, IntegrationView } from './schemas.ts';

type ConnectDependencies = Pick<
  Dependencies,
  'database' | 'clock' | 'cipher' | 'events' | 'easyAppointments' | 'crm'
>;

interface VerifiedConnection {
  provider: IntegrationProvider;
  credentials?: IntegrationCredentials;
  catalog?: ExternalCatalog;
}

async function verifyConnection(
  dependencies: ConnectDependencies,
  request: ConnectIntegrationRequest,
  timezone: string,
): Promise<VerifiedConnection> {
  const { provider } = request;
  if (provider === 'built_in_calendar') return { provider };
  const baseUrl = normalizeBaseUrl(request.baseUrl);
  if (baseUrl === null) throw createConnectionFailedError('wrong_address');

  const credentials = { baseUrl, apiKey: request.apiKey };
  try {
    if (provider === 'easy_appointments') {
      return {
        provider,
        credentials,
        catalog: await createExternalProvider(dependencies, credentials, timezone).getCatalog(),
      };
    }
    await dependencies.crm.verifyCredentials(credentials);
    return { provider, credentials };
  } catch (error) {
    throw error instanceof BookingProviderError || error instanceof CrmError
      ? createConnectionFailedError(error.kind)
      : error;
  }
}

/** At another address the stored ids would name other people's records. */
async function clearExternalIds(
  transaction: Database,
  { id, businessId, kind }: Integration,
): Promise<void> {
  await transaction.update(integrations).set({ lastSyncAt: null }).where(eq(integrations.id, id));
  if (kind === 'crm') {
    await transaction
      .update(customers)
      .set({ crmId: null })
      .where(and(eq(customers.businessId, businessId), isNotNull(customers.crmId)));
    return;
  }
  await transaction
    .update(customers)
    .set({ bookingClientId: null })
    .where(and(eq(customers.businessId, businessId), isNotNull(customers.bookingClientId)));
  await transaction.delete(bookingClients).where(eq(bookingClients.integrationId, id));
  await transaction.update(visits).set({ externalId: null }).where(eq(visits.integrationId, id));
  await transaction
    .update(services)
    .set({ externalId: null })
    .where(eq(services.integrationId, id));
  await transaction
    .update(specialists)
    .set({ externalId: null })
    .where(eq(specialists.integrationId, id));
}

async function saveConnection(
  dependencies: ConnectDependencies,
  transaction: Database,
  businessId: string,
  { provider, credentials, catalog }: VerifiedConnection,
): Promise<Integration> {
  const now = dependencies.clock.now();
  const kind = provider === 'espocrm' ? 'crm' : 'booking';
  // The row lock serializes the connects of one business.
  await lockBusiness(transaction, businessId);
  const existingRows = await transaction
    .select()
    .from(integrations)
    .where(and(eq(integrations.businessId, businessId), eq(integrations.kind, kind)));
  if (existingRows.some((row) => row.provider !== provider && row.status !== 'disconnected')) {
    throw createOtherProviderConnectedError();
  }

  const previous = existingRows.find((row) => row.provider === provider);
  if (previous?.secretId) {
    await transaction.delete(secrets).where(eq(secrets.id, previous.secretId));
  }
  if (previous?.baseUrl && credentials && !isSameSite(previous.baseUrl, credentials.baseUrl)) {
    await clearExternalIds(transaction, previous);
  }

  const values: typeof integrations.$inferInsert = {
    businessId,
    kind,
    provider,
    status: 'connected',
    lastError: null,
    baseUrl: credentials?.baseUrl,
    secretId:
      credentials &&
      (await insertSecret(transaction, dependencies.cipher, businessId, credentials)),
    timezones: catalog && listTimezones(catalog),
    nextSyncAt: catalog ? now : null,
  };
  const integration = getOnlyRow(
    await transaction
      .insert(integrations)
      .values(values)
      .onConflictDoUpdate({ target: [integrations.businessId, integrations.provider], set: values })
      .returning(),
  );

  if (catalog) await saveCatalog(transaction, integration.id, catalog);
  if (kind === 'crm') await enqueueFullCrmSync(transaction, integration);
  else await rescheduleReminders(transaction, businessId, now);
  return integration;
}

/** Also reconnects. Credentials that the provider refuses leave the stored connection as it was. */
export async function connectIntegration(
  dependencies: ConnectDependencies,
  businessId: string,
  request: ConnectIntegrationRequest,
): Promise<IntegrationView> {
  const { database, clock, events } = dependencies;
  const { timezone } = await getBusiness(database, businessId);
  const connection = await verifyConnection(dependencies, request, timezone);
  const integration = await database.transaction((transaction) =>
    saveConnection(dependencies, transaction, businessId, connection),
  );
  publishConnectionChange(events, businessId);
  return toIntegrationView(integration, timezone, clock.now());
}
