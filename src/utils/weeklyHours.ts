import { parseTimeOfDay, toTimeOfDay } from './timeOfDay';

export interface WeeklyInterval {
  /** 0 is Sunday. */
  weekday: number;
  /** `HH:mm` */
  startTime: string;
  /** `HH:mm` */
  endTime: string;
}

type DayHoursError = 'endBeforeStart' | 'overlap';

/** Monday first. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const DEFAULT_TIMES = { startTime: '09:00', endTime: '18:00' };
const BREAK_MINUTES = 60;
const ADDED_INTERVAL_MINUTES = 60;
const MINUTES_PER_DAY = 24 * 60;

export function getDayIntervals(
  hours: readonly WeeklyInterval[],
  weekday: number,
): WeeklyInterval[] {
  return hours.filter((interval) => interval.weekday === weekday);
}

export function replaceDayIntervals(
  hours: readonly WeeklyInterval[],
  weekday: number,
  intervals: WeeklyInterval[],
): WeeklyInterval[] {
  return WEEKDAYS.flatMap((day) => (day === weekday ? intervals : getDayIntervals(hours, day)));
}

/** Returns the intervals for a day that is switched on: those of the first open day, or 9 to 6. */
export function createDayIntervals(
  hours: readonly WeeklyInterval[],
  weekday: number,
): WeeklyInterval[] {
  const templates = hours[0] ? getDayIntervals(hours, hours[0].weekday) : [DEFAULT_TIMES];
  return templates.map((template) => ({ ...template, weekday }));
}

/** Returns an interval that follows the last of `intervals` after a break, or null if none fits. */
export function createNextInterval(intervals: readonly WeeklyInterval[]): WeeklyInterval | null {
  const lastInterval = intervals.at(-1);
  if (!lastInterval) return null;
  const startMinutes = parseTimeOfDay(lastInterval.endTime) + BREAK_MINUTES;
  const endMinutes = startMinutes + ADDED_INTERVAL_MINUTES;
  if (endMinutes >= MINUTES_PER_DAY) return null;
  return {
    ...lastInterval,
    startTime: toTimeOfDay(startMinutes),
    endTime: toTimeOfDay(endMinutes),
  };
}

/** Gives every open day the intervals of `sourceWeekday`. */
export function copyToOpenDays(
  hours: readonly WeeklyInterval[],
  sourceWeekday: number,
): WeeklyInterval[] {
  const sourceIntervals = getDayIntervals(hours, sourceWeekday);
  return getOpenWeekdays(hours).flatMap((weekday) =>
    sourceIntervals.map((interval) => ({ ...interval, weekday })),
  );
}

export function getOpenWeekdays(hours: readonly WeeklyInterval[]): number[] {
  return WEEKDAYS.filter((weekday) => hours.some((interval) => interval.weekday === weekday));
}

export function findDayHoursError(intervals: readonly WeeklyInterval[]): DayHoursError | null {
  if (intervals.some(({ startTime, endTime }) => endTime <= startTime)) return 'endBeforeStart';
  const hasOverlap = intervals.some((first, index) =>
    intervals
      .slice(index + 1)
      .some((second) => first.startTime < second.endTime && second.startTime < first.endTime),
  );
  return hasOverlap ? 'overlap' : null;
}

export function isValidWeeklyHours(hours: readonly WeeklyInterval[]): boolean {
  return WEEKDAYS.every((weekday) => findDayHoursError(getDayIntervals(hours, weekday)) === null);
}
