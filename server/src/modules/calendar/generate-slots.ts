import { addMinutes } from 'date-fns';
import {
  arePeriodsOverlapping,
  compareStarts,
  createPeriod,
  isWithinPeriod,
  listLocalDates,
  type Period,
} from '../../adapters/booking/period.ts';
import type { WeeklyHours } from '../../db/schema/businesses.ts';
import { getWeekday, toInstant } from '../../zoned-time.ts';

export const SLOT_INTERVAL_MINUTES = 15;

export interface Schedule {
  workingHours: WeeklyHours;
  timezone: string;
  busyPeriods: Period[];
}

/** Returns the working intervals of the days that `period` touches, in order. */
function listWorkingPeriods({ workingHours, timezone }: Schedule, period: Period): Period[] {
  return listLocalDates(period, timezone)
    .flatMap((date) =>
      workingHours
        .filter(({ weekday }) => weekday === getWeekday(date))
        .map(({ startTime, endTime }) => ({
          startsAt: toInstant(date, startTime, timezone),
          endsAt: toInstant(date, endTime, timezone),
        })),
    )
    .sort(compareStarts);
}

function isBusy({ busyPeriods }: Schedule, period: Period): boolean {
  return busyPeriods.some((busyPeriod) => arePeriodsOverlapping(busyPeriod, period));
}

/** True if the period lies within one working interval and overlaps no busy period. */
export function isPeriodFree(schedule: Schedule, period: Period): boolean {
  const isWorking = listWorkingPeriods(schedule, period).some(
    ({ startsAt, endsAt }) => startsAt <= period.startsAt && period.endsAt <= endsAt,
  );
  return isWorking && !isBusy(schedule, period);
}

/** Steps through elapsed time, so a visit keeps its duration across a daylight-saving change. */
export function generateStartTimes(
  schedule: Schedule,
  period: Period,
  durationMinutes: number,
): Date[] {
  const startTimes: Date[] = [];
  for (const workingPeriod of listWorkingPeriods(schedule, period)) {
    let slot = createPeriod(workingPeriod.startsAt, durationMinutes);
    while (slot.endsAt <= workingPeriod.endsAt) {
      if (isWithinPeriod(slot.startsAt, period) && !isBusy(schedule, slot)) {
        startTimes.push(slot.startsAt);
      }
      slot = createPeriod(addMinutes(slot.startsAt, SLOT_INTERVAL_MINUTES), durationMinutes);
    }
  }
  return startTimes;
}
