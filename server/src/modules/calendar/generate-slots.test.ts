import { addMinutes } from 'date-fns';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createPeriod, getDayPeriod } from '../../adapters/booking/period.ts';
import { addDaysToDate, getWeekday } from '../../zoned-time.ts';
import {
  generateStartTimes,
  isPeriodFree,
  SLOT_INTERVAL_MINUTES,
  type Schedule,
} from './generate-slots.ts';

const PROPERTY_OPTIONS = { seed: 20270314, numRuns: 150 };
const SERVER_TIMEZONES = ['Asia/Tokyo', 'America/Los_Angeles', 'Europe/London'];

/** Both changes of 2027. Santiago changes at midnight, and Lord Howe by 30 minutes. */
const CHANGE_DATES = {
  'Europe/Berlin': ['2027-03-28', '2027-10-31'],
  'America/New_York': ['2027-03-14', '2027-11-07'],
  'America/Santiago': ['2027-04-04', '2027-09-05'],
  'Australia/Lord_Howe': ['2027-04-04', '2027-10-03'],
};

/** None of these is skipped or repeated in those zones. */
const OPENING_TIMES = ['01:00', '03:00', '08:30', '09:00'];
const CLOSING_TIMES = ['09:15', '12:00', '18:00', '22:45'];

interface SlotCase {
  schedule: Schedule;
  date: string;
  startTime: string;
  endTime: string;
  durationMinutes: number;
}

const slotCaseArbitrary: fc.Arbitrary<SlotCase> = fc
  .record({
    change: fc.constantFrom(
      ...Object.entries(CHANGE_DATES).flatMap(([timezone, dates]) =>
        dates.map((date) => ({ timezone, date })),
      ),
    ),
    dayOffset: fc.integer({ min: -1, max: 1 }),
    startTime: fc.constantFrom(...OPENING_TIMES),
    endTime: fc.constantFrom(...CLOSING_TIMES),
    durationMinutes: fc.integer({ min: 5, max: 240 }),
    busyMinutes: fc.array(
      fc.tuple(fc.integer({ min: -60, max: 1440 }), fc.integer({ min: 5, max: 180 })),
      { maxLength: 4 },
    ),
  })
  .map(({ change, dayOffset, startTime, endTime, durationMinutes, busyMinutes }) => {
    const { timezone } = change;
    const date = addDaysToDate(change.date, dayOffset);
    const busyPeriods = busyMinutes.map(([offset, length]) =>
      createPeriod(addMinutes(getDayPeriod(date, timezone).startsAt, offset), length),
    );
    return {
      schedule: {
        timezone,
        busyPeriods,
        workingHours: [{ weekday: getWeekday(date), startTime, endTime }],
      },
      date,
      startTime,
      endTime,
      durationMinutes,
    };
  });

function listQuarterHoursAround(date: string): Date[] {
  return Array.from({ length: 200 }, (_, index) =>
    addMinutes(new Date(date), (index - 56) * SLOT_INTERVAL_MINUTES),
  );
}

/** An independent reference: it reads the local time of every quarter hour from Intl. */
function listExpectedStartTimes({
  schedule,
  date,
  startTime,
  endTime,
  durationMinutes,
}: SlotCase): Date[] {
  const formatter = new Intl.DateTimeFormat('sv', {
    timeZone: schedule.timezone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const instants = listQuarterHoursAround(date);
  const localTimes = instants.map((instant) => formatter.format(instant));
  const openInstants = instants.slice(
    localTimes.indexOf(`${date} ${startTime}`),
    localTimes.indexOf(`${date} ${endTime}`),
  );
  return openInstants.filter((start, index) => {
    const end = addMinutes(start, durationMinutes);
    const endsBeforeClosing =
      durationMinutes <= (openInstants.length - index) * SLOT_INTERVAL_MINUTES;
    return (
      endsBeforeClosing &&
      schedule.busyPeriods.every(({ startsAt, endsAt }) => endsAt <= start || end <= startsAt)
    );
  });
}

function generateDayStartTimes({
  schedule,
  date,
  durationMinutes,
}: Pick<SlotCase, 'schedule' | 'date' | 'durationMinutes'>): Date[] {
  return generateStartTimes(schedule, getDayPeriod(date, schedule.timezone), durationMinutes);
}

describe.for(SERVER_TIMEZONES)(
  'slots around daylight-saving changes, with the server in %s',
  (serverTimezone) => {
    beforeEach(() => {
      vi.stubEnv('TZ', serverTimezone);
      expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(serverTimezone);
    });
    afterEach(() => {
      vi.unstubAllEnvs();
    });

    it('are exactly the free quarter hours within the local working hours', () => {
      fc.assert(
        fc.property(slotCaseArbitrary, (slotCase) => {
          expect(generateDayStartTimes(slotCase)).toEqual(listExpectedStartTimes(slotCase));
        }),
        PROPERTY_OPTIONS,
      );
    });

    it('are exactly the quarter hours that a booking accepts', () => {
      fc.assert(
        fc.property(slotCaseArbitrary, (slotCase) => {
          const acceptedStartTimes = listQuarterHoursAround(slotCase.date).filter((start) =>
            isPeriodFree(slotCase.schedule, createPeriod(start, slotCase.durationMinutes)),
          );
          expect(generateDayStartTimes(slotCase)).toEqual(acceptedStartTimes);
        }),
        PROPERTY_OPTIONS,
      );
    });

    it.for([
      ['2027-03-21', 21],
      ['2027-03-28', 17],
      ['2027-10-31', 25],
    ] as const)('from 00:00 to 06:00 in Berlin on %s number %i', ([date, expectedCount]) => {
      const schedule = {
        timezone: 'Europe/Berlin',
        busyPeriods: [],
        workingHours: [{ weekday: 0, startTime: '00:00', endTime: '06:00' }],
      };

      expect(generateDayStartTimes({ schedule, date, durationMinutes: 60 })).toHaveLength(
        expectedCount,
      );
    });
  },
);
