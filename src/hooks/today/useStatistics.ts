import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getStatistics, type Statistics } from '../../api/generated';
import { queryClient } from '../../api/queryClient';

const STATISTICS_QUERY_KEY = ['statistics'];
const REFETCH_INTERVAL_MS = 60_000;

/** Every reply changes the figures, so they are polled while visible instead of following events. */
export function useStatistics(): UseQueryResult<Statistics> {
  return useQuery({
    queryKey: STATISTICS_QUERY_KEY,
    queryFn: async ({ signal }) => (await getStatistics({ signal })).data,
    enabled: useIsFocused(),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function refreshStatistics(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: STATISTICS_QUERY_KEY });
}
