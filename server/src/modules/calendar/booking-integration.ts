import { and, eq, ne, type Placeholder, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { integrations, type Integration } from '../../db/schema/integrations.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { createBuiltInCalendarRequiredError } from './errors.ts';

/** Matches the one booking provider of a business that is connected or in error. */
export function isCurrentBookingIntegration(businessId: string | Placeholder): SQL | undefined {
  return and(
    eq(integrations.businessId, businessId),
    eq(integrations.kind, 'booking'),
    ne(integrations.status, 'disconnected'),
  );
}

export async function findBookingIntegration(
  database: Database,
  businessId: string,
): Promise<Integration | undefined> {
  const [integration] = await database
    .select()
    .from(integrations)
    .where(isCurrentBookingIntegration(businessId));
  return integration;
}

/** Returns the integration id for a new service, specialist or time off. */
export async function getCalendarIdForInsert(
  database: Database,
  businessId: string,
): Promise<string> {
  const integration = await findBookingIntegration(database, businessId);
  if (integration?.provider !== 'built_in_calendar') throw createBuiltInCalendarRequiredError();
  return integration.id;
}

/** Returns the integration id of the rows that the business may change. Without one, none exist. */
export async function getCalendarIdForUpdate(
  database: Database,
  businessId: string,
): Promise<string> {
  const integration = await findBookingIntegration(database, businessId);
  if (integration?.provider !== 'built_in_calendar') throw createNotFoundError();
  return integration.id;
}
