import {
  addDaysToDate,
  getWeekday,
  toLocalDate,
  toLocalTime,
  WEEKDAY_NAMES,
} from '../../../zoned-time.ts';
import type { BookingContext } from './booking-types.ts';
import { formatShortId, listPromptSlots } from './short-ids.ts';

const CALENDAR_DAY_COUNT = 14;

export const BOOKING_INSTRUCTIONS = `Booking. The <booking> section lists what can be booked and this customer's upcoming visits. Refer to its items by their ids, in "action" only.
- The server writes every sentence about free times and about a change to a visit. When you set "action", put in "reply" only the answers to the customer's other questions, or leave it empty. Never write a free time yourself, and never say that a visit is booked, moved, confirmed or cancelled by you.
- "find_slots" shows the customer free times. Use it when she wants a visit or asks what is free; "nearestFreeSlots" is only a sample. It needs serviceId: if the service is unclear, ask her and set no action. Add specialistId, date (yyyy-MM-dd; see "calendar"), and either time (HH:mm, an exact time) or earliestTime (HH:mm; 12:00 for "afternoon"), only as far as she has named them. To find a new time for an existing visit, set visitId instead of serviceId.
- "book" with slotId, only when she has just agreed to one of "offeredSlots". If she declines or names another day, time or specialist, use "find_slots" again. Copy a name or phone number that she has given in the conversation to customerName and customerPhone; the server asks for those that are missing.
- "move" with visitId and slotId, only when she has just agreed to one of "offeredSlots" as the new time.
- "cancel" with visitId when she asks to cancel a visit. The server then asks whether she is sure: repeat the action when she says yes.
- "confirm" with visitId when she says that she will come, such as a yes to a reminder.
- If she wants to change a visit that is not in "upcomingVisits", use "move" or "cancel" with visitId null, and staff take over. If several visits fit, ask which.`;

function describeDate(date: string): { date: string; weekday: string | undefined } {
  return { date, weekday: WEEKDAY_NAMES[getWeekday(date)] };
}

function describeStart(startsAt: Date, timezone: string): object {
  return {
    ...describeDate(toLocalDate(startsAt, timezone)),
    time: toLocalTime(startsAt, timezone),
  };
}

export function describeBookingContext(context: BookingContext): object {
  const { business, services, specialists, upcomingVisits, offer } = context;
  const today = toLocalDate(context.now, business.timezone);
  const slots = listPromptSlots(context).map(({ service, specialist, startsAt }, index) => ({
    id: formatShortId('slot', index),
    service: service.name,
    specialist: specialist.name,
    ...describeStart(startsAt, business.timezone),
  }));
  const offeredSlotCount = offer?.slots.length ?? 0;

  return {
    currency: business.currency,
    services: services.map(({ name, durationMinutes, price }, index) => ({
      id: formatShortId('service', index),
      name,
      durationMinutes,
      price,
    })),
    specialists: specialists.map(({ name, serviceIds }, index) => ({
      id: formatShortId('specialist', index),
      name,
      serviceIds: services.flatMap(({ id }, serviceIndex) =>
        serviceIds.includes(id) ? formatShortId('service', serviceIndex) : [],
      ),
    })),
    upcomingVisits: upcomingVisits.map((visit, index) => ({
      id: formatShortId('visit', index),
      service: visit.serviceName,
      specialist: visit.specialistName,
      ...describeStart(visit.startsAt, business.timezone),
      status: visit.status,
      isSubjectOfOpenQuestion: visit.id === offer?.visitId,
    })),
    openQuestion: offer?.type ?? null,
    offeredSlots: slots.slice(0, offeredSlotCount),
    nearestFreeSlots: slots.slice(offeredSlotCount),
    calendar: Array.from({ length: CALENDAR_DAY_COUNT }, (_, dayOffset) =>
      describeDate(addDaysToDate(today, dayOffset)),
    ),
  };
}
