import { and, eq, ne, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Period } from '../../adapters/booking/period.ts';
import type { Database } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { visits, type Visit } from '../../db/schema/booking.ts';

export type OccupiedPeriod = Pick<Visit, 'specialistId' | 'serviceId' | 'startsAt' | 'endsAt'>;

/** Written as a range overlap so that it uses visits_period_index. */
export function isVisitOverlapping(startsAt: Placeholder, endsAt: Placeholder): SQL {
  return sql`tstzrange(${visits.startsAt}, ${visits.endsAt}) && tstzrange(${startsAt}, ${endsAt})`;
}

const getOccupiedPeriodsQuery = definePreparedQuery((database) =>
  database
    .select({
      specialistId: visits.specialistId,
      serviceId: visits.serviceId,
      startsAt: visits.startsAt,
      endsAt: visits.endsAt,
    })
    .from(visits)
    .where(
      and(
        eq(visits.businessId, sql.placeholder('businessId')),
        isVisitOverlapping(sql.placeholder('startsAt'), sql.placeholder('endsAt')),
        ne(visits.status, 'cancelled'),
        sql`${visits.id} is distinct from ${sql.placeholder('movedVisitId')}`,
      ),
    )
    .prepare('list_occupied_periods'),
);

/** Returns the time taken by visits, pending ones included, except that of movedVisitId. */
export function listOccupiedPeriods(
  database: Database,
  businessId: string,
  period: Period,
  movedVisitId: string | null = null,
): Promise<OccupiedPeriod[]> {
  return getOccupiedPeriodsQuery(database).execute({ ...period, businessId, movedVisitId });
}
