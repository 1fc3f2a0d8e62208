import { addCalendarDays, type DateRange } from '../../utils/calendarDates';
import { useCurrentUser } from '../useCurrentUser';
import { useFormatters, type Formatters } from '../useFormatters';
import { useNow } from '../useNow';

const MAX_DAYS_AHEAD = 365;

/** Visit times are shown in the business's time zone, wherever the phone is. */
export function useBusinessFormatters(): Formatters {
  return useFormatters(useCurrentUser().business.timezone);
}

/** Returns the business's current calendar date, which changes at its midnight. */
export function useCurrentDate(): string {
  return useBusinessFormatters().toCalendarDate(useNow());
}

/** Returns the dates that a date picker offers. */
export function useDateRange(pastDayCount = 0): DateRange {
  const currentDate = useCurrentDate();
  return {
    firstDate: addCalendarDays(currentDate, -pastDayCount),
    lastDate: addCalendarDays(currentDate, MAX_DAYS_AHEAD),
  };
}
