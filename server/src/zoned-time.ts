import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';

// A `date` is yyyy-MM-dd and a `time` is HH:mm. No result depends on the process's time zone.

/** In English, indexed by getWeekday. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

function getOffsetMs(timezone: string, epochMs: number): number {
  return tzOffset(timezone, new Date(epochMs)) * millisecondsInMinute;
}

export function toLocalDateTime(instant: Date, timezone: string): { date: string; time: string } {
  const epochMs = instant.getTime();
  const isoString = new Date(epochMs + getOffsetMs(timezone, epochMs)).toISOString();
  return { date: isoString.slice(0, 10), time: isoString.slice(11, 16) };
}

export function toLocalDate(instant: Date, timezone: string): string {
  return toLocalDateTime(instant, timezone).date;
}

export function toLocalTime(instant: Date, timezone: string): string {
  return toLocalDateTime(instant, timezone).time;
}

/**
 * Around a daylight-saving change, a repeated time resolves to its first occurrence and a skipped
 * time moves forward by the length of the gap.
 */
export function toInstant(date: string, time: string, timezone: string): Date {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  const offsetBeforeMs = getOffsetMs(timezone, wallClockMs - millisecondsInDay);
  const offsetAfterMs = getOffsetMs(timezone, wallClockMs + millisecondsInDay);
  const offsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (candidateMs) => getOffsetMs(timezone, wallClockMs - candidateMs) === candidateMs,
  );
  return new Date(wallClockMs - (offsetMs ?? offsetBeforeMs));
}

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns 0 for Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

// Creating a formatter costs far more than using it.
const formatters = new LRUCache<string, Intl.DateTimeFormat>({ max: 500 });

export function formatInstant(
  instant: Date,
  language: string,
  options: Intl.DateTimeFormatOptions & { timeZone: string },
): string {
  const key = JSON.stringify([language, options]);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(language, options);
  formatters.set(key, formatter);
  return formatter.format(instant);
}
