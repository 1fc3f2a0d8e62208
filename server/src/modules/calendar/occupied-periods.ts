import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Period } from '../../adapters/booking/period.ts';
import type { Database } from '../../db/database.ts';
import { visits, type Visit } from '../../db/schema/booking.ts';

export type OccupiedPeriod = Pick<Visit, 'specialistId' | 'serviceId' | 'startsAt' | 'endsAt'>;

/** Written as a range overlap so that it uses visits_period_index. */
export function isVisitOverlapping({ startsAt, endsAt }: Period): SQL {
  return sql`tstzrange(${visits.startsAt}, ${visits.endsAt}) && tstzrange(${startsAt.toISOString()}, ${endsAt.toISOString()})`;
}

/** Returns the time taken by visits, pending ones included, except that of movedVisitId. */
export function listOccupiedPeriods(
  database: Database,
  businessId: string,
  period: Period,
  movedVisitId: string | undefined,
): Promise<OccupiedPeriod[]> {
  return database
    .select({
      specialistId: visits.specialistId,
      serviceId: visits.serviceId,
      startsAt: visits.startsAt,
      endsAt: visits.endsAt,
    })
    .from(visits)
    .where(
      and(
        eq(visits.businessId, businessId),
        isVisitOverlapping(period),
        ne(visits.status, 'cancelled'),
        movedVisitId === undefined ? undefined : ne(visits.id, movedVisitId),
      ),
    );
}
