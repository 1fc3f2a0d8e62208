import { differenceInMilliseconds } from 'date-fns';
import { and, eq, isNotNull } from 'drizzle-orm';
import { visits } from '../../db/schema/booking.ts';
import { integrations } from '../../db/schema/integrations.ts';
import type { BookingDependencies } from './booking-connection.ts';
import { syncBooking } from './sync/sync-booking.ts';

/** Reminders that fall due together share one sync. A request each would exceed the rate limit. */
const MAX_SYNC_AGE_MS = 15_000;

/** This process's syncs in progress, by integration id. lastSyncAt is set only when one ends. */
const runningSyncs = new Map<string, Promise<void>>();

/** Brings a visit up to date with its external provider. A provider's failure leaves it as it is. */
export async function refreshVisit(
  dependencies: BookingDependencies,
  visitId: string,
): Promise<void> {
  const [integration] = await dependencies.database
    .select({
      id: integrations.id,
      businessId: integrations.businessId,
      lastSyncAt: integrations.lastSyncAt,
    })
    .from(visits)
    .innerJoin(integrations, eq(integrations.id, visits.integrationId))
    .where(
      and(
        eq(visits.id, visitId),
        isNotNull(visits.externalId),
        eq(integrations.status, 'connected'),
      ),
    );
  if (!integration) return;
  const { id, businessId, lastSyncAt } = integration;
  if (
    lastSyncAt &&
    differenceInMilliseconds(dependencies.clock.now(), lastSyncAt) < MAX_SYNC_AGE_MS
  ) {
    return;
  }

  const sync =
    runningSyncs.get(id) ??
    syncBooking(dependencies, businessId).finally(() => runningSyncs.delete(id));
  runningSyncs.set(id, sync);
  await sync;
}
