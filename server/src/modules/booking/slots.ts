import { isEqual, max } from 'date-fns';
import {
  BookingProviderError,
  type AppointmentReference,
  type Slot,
  type SlotQuery,
} from '../../adapters/booking/booking-provider.ts';
import {
  arePeriodsOverlapping,
  createPeriod,
  extendPeriod,
  getDayPeriod,
} from '../../adapters/booking/period.ts';
import type { Service, Visit } from '../../db/schema/booking.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { addDaysToDate, toLocalDate } from '../../zoned-time.ts';
import { getCatalogEntry, listServiceSpecialists, loadCatalog } from '../calendar/catalog.ts';
import { listOccupiedPeriods, type OccupiedPeriod } from '../calendar/occupied-periods.ts';
import {
  callProvider,
  findBookingConnection,
  type BookingConnection,
  type BookingReadDependencies,
} from './booking-connection.ts';
import type { SlotList, SlotListQuery } from './schemas.ts';
import { getVisit } from './visit-rows.ts';

export const MAX_SEARCH_DAY_COUNT = 14;
/** Each day costs one request per specialist, out of an external provider's rate limit. */
const EXTERNAL_LOOKAHEAD_DAY_COUNT = 3;

interface SlotSearchQuery extends Omit<SlotQuery, 'period'> {
  movedVisit?: AppointmentReference & Pick<Visit, 'specialistId'>;
  from: Date;
  dayCount: number;
  /** The search ends after the day on which this many distinct start times have been found. */
  startTimeCount: number;
}

/** The length of a search for days that nobody has asked about. */
export function getLookaheadDayCount({ externalProvider }: BookingConnection): number {
  return externalProvider ? EXTERNAL_LOOKAHEAD_DAY_COUNT : MAX_SEARCH_DAY_COUNT;
}

function isSlotOfVisit(
  { specialist, startsAt }: Slot,
  visit: SlotSearchQuery['movedVisit'],
): boolean {
  return specialist.id === visit?.specialistId && isEqual(startsAt, visit.startsAt);
}

function hasFreeSeat(
  service: Service,
  { specialist, startsAt }: Slot,
  occupiedPeriods: OccupiedPeriod[],
): boolean {
  const period = createPeriod(startsAt, service.durationMinutes);
  const overlaps = occupiedPeriods.filter(
    (occupied) =>
      occupied.specialistId === specialist.id && arePeriodsOverlapping(occupied, period),
  );
  return (
    overlaps.length < service.capacity &&
    overlaps.every(({ serviceId }) => serviceId === service.id)
  );
}

async function listFreeSlots(
  dependencies: BookingReadDependencies,
  connection: BookingConnection,
  query: SlotQuery,
): Promise<Slot[]> {
  const slots = await callProvider(dependencies, connection, () =>
    connection.provider.listSlots(query),
  );
  if (!connection.externalProvider || slots.length === 0) return slots;

  // A cached response can predate a visit that another process has booked or synced since.
  const { service, period, movedVisit } = query;
  const occupiedPeriods = await listOccupiedPeriods(
    dependencies.database,
    connection.integration.businessId,
    extendPeriod(period, service.durationMinutes),
    movedVisit?.id,
  );
  return slots.filter((slot) => hasFreeSeat(service, slot, occupiedPeriods));
}

/** Returns the free slots from `from` on in chronological order, never a past one or movedVisit's own. */
export async function searchSlots(
  dependencies: BookingReadDependencies,
  connection: BookingConnection,
  { from, dayCount, startTimeCount, ...query }: SlotSearchQuery,
): Promise<Slot[]> {
  if (query.specialists.length === 0) return [];
  const firstDate = toLocalDate(from, connection.timezone);
  const slots: Slot[] = [];
  for (let dayOffset = 0; dayOffset < dayCount; dayOffset++) {
    const day = getDayPeriod(addDaysToDate(firstDate, dayOffset), connection.timezone);
    const period = {
      startsAt: max([day.startsAt, from, dependencies.clock.now()]),
      endsAt: day.endsAt,
    };
    if (period.startsAt >= period.endsAt) continue;
    const daySlots = await listFreeSlots(dependencies, connection, { ...query, period });
    slots.push(...daySlots.filter((slot) => !isSlotOfVisit(slot, query.movedVisit)));
    if (new Set(slots.map(({ startsAt }) => startsAt.getTime())).size >= startTimeCount) break;
  }
  return slots;
}

async function findNextAvailableDate(
  dependencies: BookingReadDependencies,
  connection: BookingConnection,
  query: Omit<SlotSearchQuery, 'dayCount'>,
): Promise<string | null> {
  const dayCount = getLookaheadDayCount(connection);
  try {
    const [slot] = await searchSlots(dependencies, connection, { ...query, dayCount });
    return slot ? toLocalDate(slot.startsAt, connection.timezone) : null;
  } catch (error) {
    // The requested day was read, so the response is still correct without this hint.
    if (error instanceof BookingProviderError) return null;
    throw error;
  }
}

/** The slots that staff can book on one day. The minimum notice does not apply to staff. */
export async function listDaySlots(
  dependencies: BookingReadDependencies,
  businessId: string,
  { serviceId, specialistId, date, visitId }: SlotListQuery,
): Promise<SlotList> {
  const { database } = dependencies;
  const connection = await findBookingConnection(dependencies, businessId);
  if (!connection) throw createNotFoundError();
  const catalog = await loadCatalog(database, connection.integration.id);
  const query = {
    service: getCatalogEntry(catalog.services, serviceId),
    specialists: listServiceSpecialists(catalog, serviceId, specialistId ?? null),
    movedVisit: visitId === undefined ? undefined : await getVisit(database, businessId, visitId),
    startTimeCount: 1,
  };

  const day = getDayPeriod(date, connection.timezone);
  const slots = await searchSlots(dependencies, connection, {
    ...query,
    from: day.startsAt,
    dayCount: 1,
  });
  return {
    items: slots.map(({ startsAt, specialist }) => ({ startsAt, specialistId: specialist.id })),
    nextCursor: null,
    nextAvailableDate:
      slots.length > 0
        ? null
        : await findNextAvailableDate(dependencies, connection, { ...query, from: day.endsAt }),
  };
}
