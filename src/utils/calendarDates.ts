import { TZDate } from '@date-fns/tz';
import {
  addDays,
  addMonths,
  eachDayOfInterval,
  endOfMonth,
  formatISO,
  getDay,
  parseISO,
  startOfMonth,
} from 'date-fns';

import { parseTimeOfDay } from './timeOfDay';

// A calendar date is `YYYY-MM-DD` in the business's time zone, so dates compare as strings.

export interface DateRange {
  firstDate: string;
  lastDate: string;
}

/** ISO 8601 instants. `to` is exclusive. */
export interface Period {
  from: string;
  to: string;
}

function formatCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function addCalendarDays(date: string, dayCount: number): string {
  return formatCalendarDate(addDays(parseISO(date), dayCount));
}

export function getCalendarWeekday(date: string): number {
  return getDay(parseISO(date));
}

/** Returns the first day of the month that is `monthOffset` months after `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  return formatCalendarDate(startOfMonth(addMonths(parseISO(date), monthOffset)));
}

export function listCalendarDates({ firstDate, lastDate }: DateRange): string[] {
  return eachDayOfInterval({ start: parseISO(firstDate), end: parseISO(lastDate) }).map(
    formatCalendarDate,
  );
}

/** False also for text that is no calendar date, as a link may contain. */
export function isDateInRange(date: string, { firstDate, lastDate }: DateRange): boolean {
  return (
    date.length === firstDate.length &&
    date >= firstDate &&
    date <= lastDate &&
    !Number.isNaN(parseISO(date).getTime())
  );
}

/** Returns six rows of seven cells, so that every month has the same height. `firstWeekday` 0 is Sunday. */
export function getMonthGrid(monthStart: string, firstWeekday: number): (string | null)[][] {
  const dates = listCalendarDates({
    firstDate: monthStart,
    lastDate: formatCalendarDate(endOfMonth(parseISO(monthStart))),
  });
  const leadingCellCount = (getCalendarWeekday(monthStart) - firstWeekday + 7) % 7;
  return Array.from({ length: 6 }, (_row, rowIndex) =>
    Array.from(
      { length: 7 },
      (_cell, columnIndex) => dates[rowIndex * 7 + columnIndex - leadingCellCount] ?? null,
    ),
  );
}

/** Returns the ISO 8601 instant at which clocks in `timeZone` show `date` and `timeOfDay`. */
export function toInstant(date: string, timeOfDay: string, timeZone: string): string {
  const day = parseISO(date);
  const zonedDate = new TZDate(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    0,
    parseTimeOfDay(timeOfDay),
    timeZone,
  );
  return new Date(zonedDate.getTime()).toISOString();
}

export function toWholeDaysPeriod({ firstDate, lastDate }: DateRange, timeZone: string): Period {
  return {
    from: toInstant(firstDate, '00:00', timeZone),
    to: toInstant(addCalendarDays(lastDate, 1), '00:00', timeZone),
  };
}
