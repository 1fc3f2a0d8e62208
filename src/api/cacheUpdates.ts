import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { queryClient } from './queryClient';

/**
 * Applies `updateData` to each cached query whose key starts with `queryKeyPrefix`.
 * A request in progress may return older data, so the update is repeated once it settles.
 */
export function updateCachedQueries<Data>(
  queryKeyPrefix: QueryKey,
  updateData: (data: Data, queryKey: QueryKey) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: queryKeyPrefix })) {
    const applyUpdate = (): void => {
      queryClient.setQueryData<Data>(query.queryKey, (data) =>
        data === undefined ? undefined : updateData(data, query.queryKey),
      );
    };

    applyUpdate();
    if (query.state.fetchStatus === 'fetching') void query.promise?.then(applyUpdate, applyUpdate);
  }
}

export function slicePages<Page, PageParam>(
  { pages, pageParams }: InfiniteData<Page, PageParam>,
  startIndex: number,
  endIndex?: number,
): InfiniteData<Page, PageParam> {
  return {
    pages: pages.slice(startIndex, endIndex),
    pageParams: pageParams.slice(startIndex, endIndex),
  };
}
