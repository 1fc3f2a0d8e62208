import { addMinutes } from 'date-fns';
import { addDaysToDate, toInstant, toLocalDate } from '../../zoned-time.ts';

/** A half-open interval: endsAt itself is outside it. */
export interface Period {
  startsAt: Date;
  endsAt: Date;
}

export function createPeriod(startsAt: Date, durationMinutes: number): Period {
  return { startsAt, endsAt: addMinutes(startsAt, durationMinutes) };
}

export function extendPeriod({ startsAt, endsAt }: Period, minutes: number): Period {
  return { startsAt, endsAt: addMinutes(endsAt, minutes) };
}

export function getDayPeriod(date: string, timezone: string): Period {
  return {
    startsAt: toInstant(date, '00:00', timezone),
    endsAt: toInstant(addDaysToDate(date, 1), '00:00', timezone),
  };
}

export function arePeriodsOverlapping(first: Period, second: Period): boolean {
  return (
    first.startsAt.getTime() < second.endsAt.getTime() &&
    second.startsAt.getTime() < first.endsAt.getTime()
  );
}

export function isWithinPeriod(instant: Date, { startsAt, endsAt }: Period): boolean {
  return startsAt.getTime() <= instant.getTime() && instant.getTime() < endsAt.getTime();
}

export function compareStarts(first: { startsAt: Date }, second: { startsAt: Date }): number {
  return first.startsAt.getTime() - second.startsAt.getTime();
}

/** True if every instant of `period` is in at least one of coveringPeriods. */
export function isPeriodCovered(period: Period, coveringPeriods: Period[]): boolean {
  let coveredUntil = period.startsAt;
  for (const coveringPeriod of coveringPeriods.toSorted(compareStarts)) {
    if (isWithinPeriod(coveredUntil, coveringPeriod)) coveredUntil = coveringPeriod.endsAt;
  }
  return coveredUntil >= period.endsAt;
}

/** Returns the dates in `timezone` that the period touches. */
export function listLocalDates({ startsAt, endsAt }: Period, timezone: string): string[] {
  const lastDate = toLocalDate(new Date(endsAt.getTime() - 1), timezone);
  const dates: string[] = [];
  for (
    let date = toLocalDate(startsAt, timezone);
    date <= lastDate;
    date = addDaysToDate(date, 1)
  ) {
    dates.push(date);
  }
  return dates;
}
