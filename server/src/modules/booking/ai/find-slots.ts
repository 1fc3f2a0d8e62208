import { addMinutes, max } from 'date-fns';
import { listServiceSpecialists, type Catalog } from '../../calendar/catalog.ts';
import type { BookingConnection, BookingReadDependencies } from '../booking-connection.ts';
import { MAX_SEARCH_DAY_COUNT, searchSlots } from '../slots.ts';
import type { ServiceSlot, SlotSearch } from './booking-types.ts';

export const OFFERED_SLOT_COUNT = 3;

/** Returns one slot per start time, none of them within the minimum notice. */
export async function findOfferableSlots(
  dependencies: BookingReadDependencies,
  connection: BookingConnection,
  catalog: Catalog,
  { service, specialistId, from, movedVisit }: SlotSearch,
  dayCount = MAX_SEARCH_DAY_COUNT,
): Promise<ServiceSlot[]> {
  const slots = await searchSlots(dependencies, connection, {
    service,
    specialists: listServiceSpecialists(catalog, service.id, specialistId),
    movedVisit,
    from: max([from, addMinutes(dependencies.clock.now(), connection.policy.minimumNoticeMinutes)]),
    dayCount,
    startTimeCount: OFFERED_SLOT_COUNT,
  });

  const slotsByStartTime = new Map<number, ServiceSlot>();
  for (const slot of slots) {
    const startTime = slot.startsAt.getTime();
    // A visit that is moved keeps its specialist if she is free at the new time.
    const isPreferred = slot.specialist.id === movedVisit?.specialistId;
    if (isPreferred || !slotsByStartTime.has(startTime)) {
      slotsByStartTime.set(startTime, { ...slot, service });
    }
  }
  return [...slotsByStartTime.values()];
}
