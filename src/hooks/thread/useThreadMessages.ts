import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listMessages, type Message, type MessagePage } from '../../api/generated';
import {
  dropDistantPages,
  getThreadQueryKey,
  restoreNewestPages,
  THREAD_PAGE_SIZE,
  trimCachedThread,
  type PageDirection,
  type ThreadData,
  type ThreadPageParam,
} from '../../api/threadCache';

export type ThreadQuery = UseInfiniteQueryResult<Message[]>;

const NEWEST_PAGE: ThreadPageParam = {};

function getOlderPageParam({ nextCursor }: MessagePage): ThreadPageParam | null {
  return nextCursor === null ? null : { cursor: nextCursor };
}

function getNewerPageParam({ previousCursor }: MessagePage): ThreadPageParam | null {
  return previousCursor === null ? null : { cursor: previousCursor, direction: 'newer' };
}

function selectMessages({ pages }: ThreadData): Message[] {
  return pages.flatMap((page) => page.items).reverse();
}

/** Extends the cached window by one page, unless a fetch is in progress. */
export async function loadAdjacentPage(
  chatId: string,
  query: ThreadQuery,
  direction: PageDirection,
): Promise<void> {
  const fetchPage = direction === 'older' ? query.fetchNextPage : query.fetchPreviousPage;
  if (!query.isFetching) {
    dropDistantPages(chatId, direction);
    await fetchPage();
  }
}

/** Returns the loaded messages, oldest first. The query's next page is the older one. */
export function useThreadMessages(chatId: string): ThreadQuery {
  const query = useInfiniteQuery({
    queryKey: getThreadQueryKey(chatId),
    queryFn: async ({ pageParam, signal }) =>
      (
        await listMessages({
          path: { id: chatId },
          query: { ...pageParam, limit: THREAD_PAGE_SIZE },
          signal,
        })
      ).data,
    initialPageParam: NEWEST_PAGE,
    getNextPageParam: getOlderPageParam,
    getPreviousPageParam: getNewerPageParam,
    select: selectMessages,
    // Structural sharing compares by index, so one insertion would copy, and re-render, every message.
    structuralSharing: false,
  });
  useEffect(() => {
    // The stored window is far back if the app was killed while it showed old messages.
    restoreNewestPages(chatId);
    return () => trimCachedThread(chatId);
  }, [chatId]);
  return query;
}
