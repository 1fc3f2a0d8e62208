import { and, eq, sql } from 'drizzle-orm';
import {
  BookingProviderError,
  type BookingProvider,
  type ExternalBookingProvider,
} from '../../adapters/booking/booking-provider.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { bookingPolicies } from '../../db/schema/booking.ts';
import { businesses } from '../../db/schema/businesses.ts';
import { secrets } from '../../db/schema/channels.ts';
import { integrations, type Integration } from '../../db/schema/integrations.ts';
import type { Dependencies } from '../../dependencies.ts';
import { normalizePhone } from '../../phone.ts';
import {
  decryptIntegrationCredentials,
  type IntegrationCredentials,
} from '../businesses/secrets.ts';
import { isCurrentBookingIntegration } from '../calendar/booking-integration.ts';
import { createBuiltInCalendar } from '../calendar/built-in-calendar.ts';
import type { DeliveryDependencies } from '../delivery/deliver-messages.ts';
import { DEFAULT_BOOKING_POLICY, policyColumns } from './booking-settings.ts';
import type { BookingPolicy } from './schemas.ts';

export type BookingReadDependencies = Pick<
  Dependencies,
  'database' | 'clock' | 'cipher' | 'events' | 'logger' | 'easyAppointments'
>;
export type BookingDependencies = BookingReadDependencies & DeliveryDependencies;

export interface BookingConnection {
  integration: Integration;
  timezone: string;
  policy: BookingPolicy;
  provider: BookingProvider;
  /** The same object as `provider`, or null for the built-in calendar. */
  externalProvider: ExternalBookingProvider | null;
}

const getConnectionQuery = definePreparedQuery((database) =>
  database
    .select({
      integration: integrations,
      timezone: businesses.timezone,
      ciphertext: secrets.ciphertext,
      policy: policyColumns,
    })
    .from(integrations)
    .innerJoin(businesses, eq(businesses.id, integrations.businessId))
    .leftJoin(secrets, eq(secrets.id, integrations.secretId))
    .leftJoin(bookingPolicies, eq(bookingPolicies.businessId, integrations.businessId))
    .where(isCurrentBookingIntegration(sql.placeholder('businessId')))
    .prepare('get_booking_connection'),
);

export function createExternalProvider(
  { easyAppointments }: Pick<Dependencies, 'easyAppointments'>,
  credentials: IntegrationCredentials,
  timezone: string,
): ExternalBookingProvider {
  return easyAppointments.createProvider({
    ...credentials,
    normalizePhone: (phone) => normalizePhone(phone, timezone),
  });
}

/** Returns null if the business has no booking provider. */
export async function findBookingConnection(
  dependencies: BookingReadDependencies,
  businessId: string,
): Promise<BookingConnection | null> {
  const { database, cipher } = dependencies;
  const [row] = await getConnectionQuery(database).execute({ businessId });
  if (!row) return null;

  const { integration, timezone, ciphertext } = row;
  const credentials =
    ciphertext === null ? null : decryptIntegrationCredentials(cipher, ciphertext);
  const externalProvider =
    credentials && createExternalProvider(dependencies, credentials, timezone);
  const provider = externalProvider ?? createBuiltInCalendar(database, integration, timezone);
  return {
    integration,
    timezone,
    policy: row.policy ?? DEFAULT_BOOKING_POLICY,
    provider,
    externalProvider,
  };
}

async function reportProviderError(
  { database, events, logger }: BookingReadDependencies,
  { id, businessId, secretId }: Integration,
  error: BookingProviderError,
): Promise<void> {
  logger.warn(
    { err: error, integrationId: id, kind: error.kind },
    'booking provider request failed',
  );
  const isConnectionIntact = error.kind === 'rate_limited' || error.kind === 'rejected';
  if (isConnectionIntact || secretId === null) return;
  // The secretId condition ignores a failure of credentials that have since been replaced.
  await database
    .update(integrations)
    .set({ status: 'error', lastError: error.kind })
    .where(and(eq(integrations.id, id), eq(integrations.secretId, secretId)));
  events.publish({ type: 'resource.changed', businessId, resource: 'integrations' });
}

/** Sets the integration to error if the provider fails. The next successful sync resets it. */
export async function callProvider<Result>(
  dependencies: BookingReadDependencies,
  { integration }: BookingConnection,
  call: () => Promise<Result>,
): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    if (error instanceof BookingProviderError) {
      await reportProviderError(dependencies, integration, error);
    }
    throw error;
  }
}
