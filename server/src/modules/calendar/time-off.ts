import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { getDayPeriod } from '../../adapters/booking/period.ts';
import type { Database } from '../../db/database.ts';
import { definePreparedQuery, getOnlyRow } from '../../db/queries.ts';
import { timeOff } from '../../db/schema/booking.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { getBusiness } from '../businesses/businesses.ts';
import {
  findBookingIntegration,
  getCalendarIdForInsert,
  getCalendarIdForUpdate,
} from './booking-integration.ts';
import { commitCalendarChange, type CalendarDependencies } from './calendar-change.ts';
import { getCatalogEntry, loadCatalog } from './catalog.ts';
import type { CreateTimeOffRequest, TimeOffView } from './schemas.ts';

const viewColumns = {
  id: timeOff.id,
  specialistId: timeOff.specialistId,
  startsAt: timeOff.startsAt,
  endsAt: timeOff.endsAt,
  note: timeOff.note,
};

const getOverlappingTimeOffQuery = definePreparedQuery((database) =>
  database
    .select(viewColumns)
    .from(timeOff)
    .where(
      and(
        eq(timeOff.integrationId, sql.placeholder('integrationId')),
        gt(timeOff.endsAt, sql.placeholder('startsAt')),
        lt(timeOff.startsAt, sql.placeholder('endsAt')),
      ),
    )
    .orderBy(timeOff.startsAt)
    .prepare('list_overlapping_time_off'),
);

export function listOverlappingTimeOff(
  database: Database,
  integrationId: string,
  { startsAt, endsAt }: { startsAt: Date; endsAt?: Date },
): Promise<TimeOffView[]> {
  return getOverlappingTimeOffQuery(database).execute({
    integrationId,
    startsAt,
    endsAt: endsAt ?? 'infinity',
  });
}

/** Returns the time off that touches `date`, or without a date all that has not ended. */
export async function listTimeOff(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  businessId: string,
  date: string | undefined,
): Promise<TimeOffView[]> {
  const integration = await findBookingIntegration(database, businessId);
  if (!integration) return [];
  if (date === undefined) {
    return listOverlappingTimeOff(database, integration.id, { startsAt: clock.now() });
  }
  const { timezone } = await getBusiness(database, businessId);
  return listOverlappingTimeOff(database, integration.id, getDayPeriod(date, timezone));
}

/** Visits in the blocked period stay until staff move or cancel them. */
export function createTimeOff(
  dependencies: CalendarDependencies,
  businessId: string,
  request: CreateTimeOffRequest,
): Promise<TimeOffView> {
  return commitCalendarChange(dependencies, businessId, async (transaction) => {
    const integrationId = await getCalendarIdForInsert(transaction, businessId);
    const catalog = await loadCatalog(transaction, integrationId);
    const specialistId =
      request.specialistId && getCatalogEntry(catalog.specialists, request.specialistId).id;
    return getOnlyRow(
      await transaction
        .insert(timeOff)
        .values({ ...request, integrationId, specialistId })
        .returning(viewColumns),
    );
  });
}

export function deleteTimeOff(
  dependencies: CalendarDependencies,
  businessId: string,
  timeOffId: string,
): Promise<void> {
  return commitCalendarChange(dependencies, businessId, async (transaction) => {
    const integrationId = await getCalendarIdForUpdate(transaction, businessId);
    const { rowCount } = await transaction
      .delete(timeOff)
      .where(and(eq(timeOff.id, timeOffId), eq(timeOff.integrationId, integrationId)));
    if (rowCount === 0) throw createNotFoundError();
  });
}
