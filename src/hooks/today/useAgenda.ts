import type { UseQueryResult } from '@tanstack/react-query';

import type { TimeOff, Visit } from '../../api/generated';
import { toWholeDaysPeriod } from '../../utils/calendarDates';
import { sortByStart } from '../../utils/visitRules';
import { useTimeOff } from '../booking/useCalendar';
import { usePeriodVisits } from '../booking/useVisits';
import { useCurrentUser } from '../useCurrentUser';

export type AgendaEntry = Visit | TimeOff;

interface Agenda {
  /** Visits and blocked time in order. Empty until the visits have loaded. */
  entries: AgendaEntry[];
  /** Without cancelled visits. */
  visitCount: number;
  visitsQuery: UseQueryResult<Visit[]>;
}

/** Returns the day of one specialist, or of everyone if `specialistId` is null. */
export function useAgenda(date: string, specialistId: string | null): Agenda {
  const { timezone } = useCurrentUser().business;
  const visitsQuery = usePeriodVisits(
    toWholeDaysPeriod({ firstDate: date, lastDate: date }, timezone),
  );
  const { data: timeOff = [] } = useTimeOff(date);

  function matchesSpecialist(entry: AgendaEntry): boolean {
    // Time off without a specialist applies to everyone.
    return (
      specialistId === null || entry.specialistId === null || entry.specialistId === specialistId
    );
  }

  const visits = visitsQuery.data?.filter(matchesSpecialist);
  return {
    entries: visits
      ? sortByStart<AgendaEntry>([...timeOff.filter(matchesSpecialist), ...visits])
      : [],
    visitCount: visits?.filter(({ status }) => status !== 'cancelled').length ?? 0,
    visitsQuery,
  };
}
