import { tzOffset } from '@date-fns/tz';
import { eq } from 'drizzle-orm';
import { integrations, type Integration } from '../../db/schema/integrations.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getBusiness } from '../businesses/businesses.ts';
import type { IntegrationView } from './schemas.ts';

export function toIntegrationView(
  { id, kind, provider, status, baseUrl, lastError, lastSyncAt, timezones }: Integration,
  businessTimezone: string,
  now: Date,
): IntegrationView {
  const mismatchedTimezone =
    timezones.find((timezone) => tzOffset(timezone, now) !== tzOffset(businessTimezone, now)) ??
    null;
  return { id, kind, provider, status, baseUrl, lastError, lastSyncAt, mismatchedTimezone };
}

/** Includes disconnected integrations, whose address can prefill the form. */
export async function listIntegrations(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  businessId: string,
): Promise<IntegrationView[]> {
  const { timezone } = await getBusiness(database, businessId);
  const rows = await database
    .select()
    .from(integrations)
    .where(eq(integrations.businessId, businessId))
    .orderBy(integrations.provider);
  return rows.map((integration) => toIntegrationView(integration, timezone, clock.now()));
}
