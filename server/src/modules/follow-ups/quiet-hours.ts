import { addDaysToDate, toInstant, toLocalDate } from '../../zoned-time.ts';

/** Times are `HH:mm`. The period spans midnight if endTime is earlier, and is empty if they are equal. */
export interface QuietHours {
  startTime: string;
  endTime: string;
}

export interface ZonedQuietHours extends QuietHours {
  timezone: string;
}

interface QuietPeriod {
  startsAt: Date;
  endsAt: Date;
}

export const DEFAULT_QUIET_HOURS: QuietHours = { startTime: '21:00', endTime: '09:00' };

function getQuietPeriod(
  startDate: string,
  { startTime, endTime, timezone }: ZonedQuietHours,
): QuietPeriod {
  const endDate = endTime < startTime ? addDaysToDate(startDate, 1) : startDate;
  return {
    startsAt: toInstant(startDate, startTime, timezone),
    endsAt: toInstant(endDate, endTime, timezone),
  };
}

/** Returns the quiet period that contains `instant`, if there is one. */
export function findQuietPeriod(
  instant: Date,
  quietHours: ZonedQuietHours,
): QuietPeriod | undefined {
  const date = toLocalDate(instant, quietHours.timezone);
  return [addDaysToDate(date, -1), date]
    .map((startDate) => getQuietPeriod(startDate, quietHours))
    .find(({ startsAt, endsAt }) => startsAt <= instant && instant < endsAt);
}
