import { randomUUID } from 'node:crypto';
import { addDays, addMinutes, max } from 'date-fns';
import { createPeriod } from '../src/adapters/booking/period.ts';
import type { Service } from '../src/db/schema/booking.ts';
import type {
  BookingContext,
  ServiceSlot,
  SlotSearch,
  UpcomingVisit,
} from '../src/modules/booking/ai/booking-types.ts';
import { DEFAULT_BOOKING_POLICY } from '../src/modules/booking/booking-settings.ts';
import type { CatalogSpecialist } from '../src/modules/calendar/catalog.ts';
import { DEFAULT_WORKING_HOURS } from '../src/modules/calendar/defaults.ts';
import { generateStartTimes } from '../src/modules/calendar/generate-slots.ts';

/** A Thursday morning. */
const NOW = new Date('2027-01-14T10:00:00Z');
const CATALOG_FIELDS = {
  integrationId: randomUUID(),
  externalId: null,
  isArchived: false,
  sortOrder: 0,
};
const SCHEDULE = { workingHours: DEFAULT_WORKING_HOURS.salon, timezone: 'UTC', busyPeriods: [] };

function buildService(name: string, durationMinutes: number, price: number): Service {
  return { ...CATALOG_FIELDS, id: randomUUID(), name, durationMinutes, price, capacity: 1 };
}

export const HAIRCUT = buildService('Haircut', 45, 55);
export const BALAYAGE = buildService('Balayage', 150, 140);
const SERVICES = [HAIRCUT, buildService('Blow-dry', 30, 40), BALAYAGE];

function buildSpecialist(name: string): CatalogSpecialist {
  return {
    ...CATALOG_FIELDS,
    id: randomUUID(),
    name,
    workingHours: SCHEDULE.workingHours,
    timezone: null,
    serviceIds: SERVICES.map(({ id }) => id),
  };
}

export const NORA = buildSpecialist('Nora');
export const INES = buildSpecialist('Ines');

export const SATURDAY_VISIT: UpcomingVisit = {
  ...createPeriod(new Date('2027-01-16T11:00:00Z'), HAIRCUT.durationMinutes),
  id: randomUUID(),
  externalId: null,
  serviceId: HAIRCUT.id,
  serviceName: HAIRCUT.name,
  specialistId: NORA.id,
  specialistName: NORA.name,
  status: 'booked',
};

function listSlots({ service, specialistId, from }: SlotSearch): ServiceSlot[] {
  const startsAt = max([from, addMinutes(NOW, DEFAULT_BOOKING_POLICY.minimumNoticeMinutes)]);
  const specialist = specialistId === INES.id ? INES : NORA;
  return generateStartTimes(
    SCHEDULE,
    { startsAt, endsAt: addDays(startsAt, 4) },
    service.durationMinutes,
  ).map((startTime) => ({ service, specialist, startsAt: startTime }));
}

/** A salon with an empty calendar and a returning customer. It needs no database. */
export function buildBookingContext(overrides: Partial<BookingContext> = {}): BookingContext {
  return {
    business: { id: randomUUID(), timezone: SCHEDULE.timezone, currency: 'USD' },
    now: NOW,
    policy: DEFAULT_BOOKING_POLICY,
    services: SERVICES,
    specialists: [NORA, INES],
    upcomingVisits: [],
    nearestSlots: listSlots({ service: HAIRCUT, specialistId: null, from: NOW }).slice(0, 3),
    offer: null,
    requiredDetails: { name: false, phone: false },
    isProviderAvailable: true,
    findSlots: (search) => Promise.resolve(listSlots(search)),
    ...overrides,
  };
}
