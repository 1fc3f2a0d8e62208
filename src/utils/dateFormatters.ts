import { millisecondsInDay } from 'date-fns/constants';

/** A Date, an ISO 8601 instant, or a calendar date (`YYYY-MM-DD`), which no time zone shifts. */
export type DateInput = Date | string;

const DATE_STYLES = {
  /** Jan 15 */
  short: { month: 'short', day: 'numeric' },
  /** Fri, Jan 15 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Friday, January 15 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Jan 15, 2027 */
  withYear: { year: 'numeric', month: 'short', day: 'numeric' },
  day: { day: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;
type WeekdayStyle = Extract<DateStyle, `weekday${string}`>;

interface DateFormatSettings {
  locale: string;
  /** IANA name. Defaults to the device's time zone. */
  timeZone?: string;
  /** True overrides a locale whose default is the 12-hour clock. */
  uses24HourClock?: boolean;
}

export interface DateFormatters {
  formatDate: (value: DateInput, style?: DateStyle) => string;
  formatTime: (value: DateInput) => string;
  /** Formats a wall-clock time given as `HH:mm`. */
  formatTimeOfDay: (timeOfDay: string) => string;
  /** Formats an hour from 0 to 23 in its shortest form: 3 PM, or 15. */
  formatHour: (hour: number) => string;
  /** Formats a weekday from 0 (Sunday) to 6. */
  formatWeekday: (weekday: number, style?: WeekdayStyle) => string;
  /** Returns the `YYYY-MM-DD` on which `value` falls in the time zone. */
  toCalendarDate: (value: DateInput) => string;
  /** Returns the calendar days from `now` to `value`: -1 for yesterday, 1 for tomorrow. */
  getDayOffset: (value: DateInput, now: Date) => number;
}

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

// Constructing an Intl.DateTimeFormat takes milliseconds on Hermes, too long for each list row.
const formatCache = new Map<string, Intl.DateTimeFormat>();

function getDateTimeFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const cacheKey = JSON.stringify([locale, options]);
  const format = formatCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  formatCache.set(cacheKey, format);
  return format;
}

export function createDateFormatters({
  locale,
  timeZone,
  uses24HourClock,
}: DateFormatSettings): DateFormatters {
  const hourOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: 'numeric', hourCycle: 'h23' }
    : { hour: 'numeric' };
  const timeOptions: Intl.DateTimeFormatOptions = { ...hourOptions, minute: '2-digit' };

  function formatInZone(
    value: DateInput,
    options: Intl.DateTimeFormatOptions,
    formatLocale = locale,
  ): string {
    const isCalendarDate = typeof value === 'string' && CALENDAR_DATE_PATTERN.test(value);
    const zonedOptions = { timeZone: isCalendarDate ? 'UTC' : timeZone, ...options };
    return getDateTimeFormat(formatLocale, zonedOptions).format(new Date(value));
  }

  function toCalendarDate(value: DateInput): string {
    const usDate = formatInZone(
      value,
      { year: 'numeric', month: '2-digit', day: '2-digit' },
      'en-US',
    );
    return usDate.replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
  }

  function formatHour(hour: number): string {
    const options = { ...hourOptions, timeZone: 'UTC' };
    const is24HourClock = formatInZone('2023-01-01T13:00:00Z', options).includes('13');
    if (is24HourClock) return String(hour).padStart(2, '0');
    return formatInZone(new Date(Date.UTC(2023, 0, 1, hour)), options);
  }

  return {
    toCalendarDate,
    formatDate: (value, style = 'medium') => formatInZone(value, DATE_STYLES[style]),
    formatTime: (value) => formatInZone(value, timeOptions),
    formatTimeOfDay: (timeOfDay) =>
      formatInZone(`2023-01-01T${timeOfDay}:00Z`, { ...timeOptions, timeZone: 'UTC' }),
    formatHour,
    // 1 January 2023 is a Sunday.
    formatWeekday: (weekday, style = 'weekday') =>
      formatInZone(new Date(Date.UTC(2023, 0, 1 + weekday)), {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
      }),
    getDayOffset: (value, now) =>
      (Date.parse(toCalendarDate(value)) - Date.parse(toCalendarDate(now))) / millisecondsInDay,
  };
}
