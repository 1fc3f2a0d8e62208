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

export function useAgenda(date: string): Agenda {
  const { timezone } = useCurrentUser().business;
  const visitsQuery = usePeriodVisits(
    toWholeDaysPeriod({ firstDate: date, lastDate: date }, timezone),
  );
  const { data: timeOff = [] } = useTimeOff(date);
  const visits = visitsQuery.data;
  return {
    entries: visits ? sortByStart<AgendaEntry>([...timeOff, ...visits]) : [],
    visitCount: visits?.filter(({ status }) => status !== 'cancelled').length ?? 0,
    visitsQuery,
  };
}
