import { TZDate } from '@date-fns/tz';

import type { Slot } from '../api/generated';

const DAY_PARTS = ['morning', 'afternoon', 'evening'] as const;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

type DayPart = (typeof DAY_PARTS)[number];

function getDayPart(instant: string, timeZone: string): DayPart {
  const hour = new TZDate(instant, timeZone).getHours();
  if (hour < AFTERNOON_START_HOUR) return 'morning';
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

/** Groups slots by part of the day. A time that several specialists offer keeps its first slot. */
export function groupSlots(slots: Slot[], timeZone: string): { dayPart: DayPart; slots: Slot[] }[] {
  const distinctSlots = slots.filter(
    (slot) => slots.find(({ startsAt }) => startsAt === slot.startsAt) === slot,
  );
  return DAY_PARTS.map((dayPart) => ({
    dayPart,
    slots: distinctSlots.filter(({ startsAt }) => getDayPart(startsAt, timeZone) === dayPart),
  })).filter((group) => group.slots.length > 0);
}
