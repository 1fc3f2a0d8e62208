import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { listFollowUpJobs, type FollowUpJob, type FollowUpState } from '../../api/generated';

// A message starts or cancels a no-reply job without an event of its own.
const REFETCH_INTERVAL_MS = 30_000;

export function useFollowUpJobs(state: FollowUpState): UseInfiniteQueryResult<FollowUpJob[]> {
  return useInfiniteQuery({
    queryKey: ['followUps', 'jobs', state],
    queryFn: async ({ pageParam, signal }) =>
      (await listFollowUpJobs({ query: { state, cursor: pageParam || undefined }, signal })).data,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    refetchInterval: REFETCH_INTERVAL_MS,
    meta: { persistedPageCount: 1 },
  });
}
