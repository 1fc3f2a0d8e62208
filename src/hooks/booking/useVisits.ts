import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import {
  getVisit,
  listCustomerVisits,
  listSlots,
  listUnmarkedVisits,
  listVisits,
  type ListSlotsData,
  type SlotList,
  type Visit,
} from '../../api/generated';
import type { Period } from '../../utils/calendarDates';

type FetchVisitPage = (
  cursor?: string,
) => Promise<{ data: { items: Visit[]; nextCursor: string | null } }>;

async function fetchAllVisits(fetchPage: FetchVisitPage, cursor?: string): Promise<Visit[]> {
  const { items, nextCursor } = (await fetchPage(cursor)).data;
  return nextCursor === null ? items : [...items, ...(await fetchAllVisits(fetchPage, nextCursor))];
}

export function useVisit(visitId: string): UseQueryResult<Visit> {
  return useQuery({
    queryKey: ['visits', 'detail', visitId],
    queryFn: async ({ signal }) => (await getVisit({ path: { id: visitId }, signal })).data,
  });
}

/** Returns `listedVisit` until the server has sent its current state, and follows changes after that. */
export function useLatestVisit(listedVisit: Visit): Visit {
  const { data, isSuccess, isFetchedAfterMount } = useVisit(listedVisit.id);
  // A cached response can be older than the list that `listedVisit` comes from.
  return isSuccess && isFetchedAfterMount ? data : listedVisit;
}

export function useCustomerVisits(customerId: string): UseQueryResult<Visit[]> {
  return useQuery({
    queryKey: ['visits', 'customer', customerId],
    queryFn: ({ signal }) =>
      fetchAllVisits((cursor) =>
        listCustomerVisits({ path: { id: customerId }, query: { cursor }, signal }),
      ),
  });
}

/** Returns the visits that overlap `period`. */
export function usePeriodVisits(period: Period, specialistId?: string): UseQueryResult<Visit[]> {
  return useQuery({
    queryKey: ['visits', 'period', period, specialistId],
    queryFn: ({ signal }) =>
      fetchAllVisits((cursor) =>
        listVisits({ query: { ...period, specialistId, cursor }, signal }),
      ),
  });
}

/** Whether any visit overlaps `period`. False until the server has answered. */
export function useHasVisits(period: Period, { enabled }: { enabled: boolean }): boolean {
  const { data: hasVisits = false } = useQuery({
    queryKey: ['visits', 'exists', period],
    queryFn: async ({ signal }) =>
      (await listVisits({ query: period, signal })).data.items.length > 0,
    enabled,
  });
  return hasVisits;
}

/** Returns the first page of ended visits that nobody has marked, which one request can complete. */
export function useUnmarkedVisits(): UseQueryResult<Visit[]> {
  return useQuery({
    queryKey: ['visits', 'unmarked'],
    queryFn: async ({ signal }) => (await listUnmarkedVisits({ signal })).data.items,
    // No event announces that a visit's end time has passed.
    enabled: useIsFocused(),
    refetchInterval: millisecondsInMinute,
  });
}

/** The key starts with `visits`, so that a booking made elsewhere refreshes the free slots. */
export function useSlots(
  query: ListSlotsData['query'],
  { enabled = true } = {},
): UseQueryResult<SlotList> {
  return useQuery({
    queryKey: ['visits', 'slots', query],
    queryFn: async ({ signal }) => (await listSlots({ query, signal })).data,
    enabled,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
