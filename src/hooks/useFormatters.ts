import { getCalendars, getLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormatters, type DateFormatters, type DateInput } from '../utils/dateFormatters';
import { createNumberFormatters, type NumberFormatters } from '../utils/numberFormatters';

export interface Formatters extends DateFormatters, NumberFormatters {
  /** Fri, Jan 15 · 3:30 PM */
  formatDateTime: (value: DateInput) => string;
  /** Today, Yesterday, Tomorrow, or the date. */
  formatRelativeDay: (value: DateInput, now?: Date) => string;
  /** The shortest form for a list row: 9:38 AM, Yesterday, Tue, Jan 3. */
  formatTimestamp: (value: DateInput, now?: Date) => string;
  /** 45 min, 1 h 30 min, 2 days. */
  formatDuration: (minutes: number) => string;
}

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Prefers the device's regional variant of `language`, so that en-GB keeps its date order. */
function getFormatLocale(language: string): string {
  return getLocales().find((locale) => locale.languageCode === language)?.languageTag ?? language;
}

function createFormatters(t: TFunction<'ui'>, language: string, timeZone?: string): Formatters {
  const locale = getFormatLocale(language);
  const uses24HourClock = getCalendars()[0].uses24hourClock === true;
  const dateFormatters = createDateFormatters({ locale, timeZone, uses24HourClock });
  const { formatDate, formatTime, getDayOffset, toCalendarDate } = dateFormatters;

  function isSameYear(value: DateInput, now: Date): boolean {
    return toCalendarDate(value).slice(0, 4) === toCalendarDate(now).slice(0, 4);
  }

  function formatRelativeDay(value: DateInput, now = new Date()): string {
    const dayOffset = getDayOffset(value, now);
    if (dayOffset === 0) return t('today');
    if (dayOffset === -1) return t('yesterday');
    if (dayOffset === 1) return t('tomorrow');
    return formatDate(value, isSameYear(value, now) ? 'medium' : 'withYear');
  }

  function formatTimestamp(value: DateInput, now = new Date()): string {
    const dayOffset = getDayOffset(value, now);
    if (dayOffset === 0) return formatTime(value);
    if (dayOffset === -1) return t('yesterday');
    if (dayOffset < 0 && dayOffset > -7) return formatDate(value, 'weekdayShort');
    return formatDate(value, isSameYear(value, now) ? 'short' : 'withYear');
  }

  function formatDuration(totalMinutes: number): string {
    if (totalMinutes >= 2 * MINUTES_PER_DAY) {
      return t('duration.days', { count: Math.floor(totalMinutes / MINUTES_PER_DAY) });
    }
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = Math.floor(totalMinutes % MINUTES_PER_HOUR);
    if (hours === 0) return t('duration.minutes', { minutes });
    if (minutes === 0) return t('duration.hours', { hours });
    return t('duration.hoursAndMinutes', { hours, minutes });
  }

  return {
    ...dateFormatters,
    ...createNumberFormatters(locale),
    formatDateTime: (value) => `${formatDate(value)} · ${formatTime(value)}`,
    formatRelativeDay,
    formatTimestamp,
    formatDuration,
  };
}

/** Returns formatters for the interface language. `timeZone` defaults to the device's. */
export function useFormatters(timeZone?: string): Formatters {
  const { t, i18n } = useTranslation('ui');
  return useMemo(() => createFormatters(t, i18n.language, timeZone), [t, i18n.language, timeZone]);
}
