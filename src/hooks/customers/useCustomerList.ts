import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { listCustomers, type CustomerSummary } from '../../api/generated';

export function useCustomerList(search: string): UseInfiniteQueryResult<CustomerSummary[]> {
  return useInfiniteQuery({
    queryKey: ['customers', 'list', search],
    queryFn: async ({ pageParam, signal }) =>
      (await listCustomers({ query: { search, cursor: pageParam || undefined }, signal })).data,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    gcTime: 60_000,
    meta: { isPersisted: false },
  });
}
