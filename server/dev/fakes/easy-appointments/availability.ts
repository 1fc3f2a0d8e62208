import { addDays, addMinutes } from 'date-fns';
import { getWeekday, toInstant } from '../../../src/zoned-time.ts';
import {
  addLocalMinutes,
  type FakeAppointment,
  type FakeProvider,
  type FakeService,
  type FakeSite,
} from './site.ts';

const WORKING_PLAN = { weekdays: [2, 3, 4, 5, 6], start: '09:00:00', end: '18:00:00' };
const BOOK_ADVANCE_MINUTES = 30;
const FUTURE_BOOKING_DAY_COUNT = 90;

function listGridStarts(service: FakeService, periodStart: string, periodEnd: string): string[] {
  const starts: string[] = [];
  for (
    let start = periodStart;
    addLocalMinutes(start, service.duration) <= periodEnd;
    start = addLocalMinutes(start, service.slotInterval)
  ) {
    starts.push(start);
  }
  return starts;
}

/** The grid restarts at the end of each appointment. */
function listIndividualStarts(
  service: FakeService,
  appointments: FakeAppointment[],
  dayStart: string,
  dayEnd: string,
): string[] {
  const starts: string[] = [];
  let freeFrom = dayStart;
  for (const { start, end } of appointments.toSorted((first, second) =>
    first.start.localeCompare(second.start),
  )) {
    starts.push(...listGridStarts(service, freeFrom, start));
    if (end > freeFrom) freeFrom = end;
  }
  return [...starts, ...listGridStarts(service, freeFrom, dayEnd)];
}

function listGroupStarts(
  service: FakeService,
  appointments: FakeAppointment[],
  dayStart: string,
  dayEnd: string,
): string[] {
  return listGridStarts(service, dayStart, dayEnd).filter((slotStart) => {
    const overlaps = appointments.filter(
      ({ start, end }) => start < addLocalMinutes(slotStart, service.duration) && slotStart < end,
    );
    return (
      overlaps.length < service.attendantsNumber &&
      overlaps.every(({ serviceId }) => serviceId === service.id)
    );
  });
}

/** Returns HH:mm in the provider's zone. An appointment with status "Cancelled" is still busy. */
export function listAvailableHours(
  site: FakeSite,
  service: FakeService,
  provider: FakeProvider,
  date: string,
  now: Date,
): string[] {
  if (!WORKING_PLAN.weekdays.includes(getWeekday(date))) return [];
  const dayStart = `${date} ${WORKING_PLAN.start}`;
  const dayEnd = `${date} ${WORKING_PLAN.end}`;
  const appointments = site.appointments.filter(
    ({ providerId, start, end }) => providerId === provider.id && start < dayEnd && dayStart < end,
  );
  const listStarts = service.attendantsNumber > 1 ? listGroupStarts : listIndividualStarts;

  return listStarts(service, appointments, dayStart, dayEnd)
    .map((start) => start.slice(11, 16))
    .filter((time) => {
      const startsAt = toInstant(date, time, provider.timezone);
      return (
        startsAt > addMinutes(now, BOOK_ADVANCE_MINUTES) &&
        startsAt < addDays(now, FUTURE_BOOKING_DAY_COUNT)
      );
    });
}
