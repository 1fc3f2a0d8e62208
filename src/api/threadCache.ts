import type { InfiniteData } from '@tanstack/react-query';

import { slicePages, updateCachedQueries } from './cacheUpdates';
import type { Message, MessagePage } from './generated';
import { queryClient } from './queryClient';

export const THREAD_PAGE_SIZE = 50;

/** The cache holds a window of a thread. Scrolling beyond it drops pages at its other end. */
const MAX_THREAD_PAGES = 10;

// FlashList keeps its scroll position only when the row count changes. Dropping one page for each
// page that loads would leave the count as it was.
const DROPPED_PAGE_COUNT = 2;

/** What a closed thread keeps for offline reading. */
const NEWEST_PAGE_COUNT = 2;

export type PageDirection = 'older' | 'newer';

/** Without a cursor it selects the newest page. */
export interface ThreadPageParam {
  cursor?: string;
  direction?: PageDirection;
}

/** The pages, and the messages in each, are newest first. */
export type ThreadData = InfiniteData<MessagePage, ThreadPageParam>;

export function getThreadQueryKey(chatId: string): readonly ['messages', string] {
  return ['messages', chatId];
}

/** Holds the newest pages while the window is too far back to include them. */
function getNewestPagesQueryKey(chatId: string): readonly ['messages', string, 'newest'] {
  return ['messages', chatId, 'newest'];
}

function hasNewerPages(data: ThreadData | undefined): boolean {
  return Boolean(data?.pages[0]?.previousCursor);
}

function toCursor(message: Message | undefined): string | null {
  return message ? String(message.sequence) : null;
}

function paginateMessages(
  messages: Message[],
  { hasNewer, hasOlder }: { hasNewer: boolean; hasOlder: boolean },
): MessagePage[] {
  const pageCount = Math.min(Math.ceil(messages.length / THREAD_PAGE_SIZE), MAX_THREAD_PAGES);
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const endIndex = (pageIndex + 1) * THREAD_PAGE_SIZE;
    const items = messages.slice(pageIndex * THREAD_PAGE_SIZE, endIndex);
    return {
      items,
      previousCursor: pageIndex > 0 || hasNewer ? toCursor(items[0]) : null,
      nextCursor: endIndex < messages.length || hasOlder ? toCursor(items.at(-1)) : null,
    };
  });
}

function mergeMessage(data: ThreadData, message: Message): ThreadData {
  const messages = data.pages.flatMap((page) => page.items);
  const newestCursor = data.pages[0]?.previousCursor ?? null;
  const oldestCursor = data.pages.at(-1)?.nextCursor ?? null;
  const isOutsideWindow =
    message.sequence > Number(newestCursor ?? Infinity) ||
    message.sequence < Number(oldestCursor ?? 0);
  if (isOutsideWindow) {
    return data;
  }

  const mergedMessages = [message, ...messages.filter(({ id }) => id !== message.id)].sort(
    (first, second) => second.sequence - first.sequence,
  );
  const pages = paginateMessages(mergedMessages, {
    hasNewer: newestCursor !== null,
    hasOlder: oldestCursor !== null,
  });
  const olderPageParams = pages
    .slice(0, -1)
    .map((page) => ({ cursor: page.nextCursor ?? undefined }));
  return { pages, pageParams: [data.pageParams[0] ?? {}, ...olderPageParams] };
}

function updateThread(chatId: string, update: (data: ThreadData) => ThreadData): void {
  // As a prefix, this key also matches the query of the newest pages.
  updateCachedQueries(getThreadQueryKey(chatId), update);
}

/** Inserts or replaces `message` in its thread. Every other message keeps its identity. */
export function upsertCachedMessage(message: Message): void {
  updateThread(message.chatId, (data) => mergeMessage(data, message));
}

/** For the response to a send, which an event with a later status may have overtaken. */
export function insertCachedMessageIfAbsent(message: Message): void {
  updateThread(message.chatId, (data) => {
    const isCached = data.pages.some((page) => page.items.some(({ id }) => id === message.id));
    return isCached ? data : mergeMessage(data, message);
  });
}

/** If the window is full, drops the pages farthest from the one about to load in `direction`. */
export function dropDistantPages(chatId: string, direction: PageDirection): void {
  const queryKey = getThreadQueryKey(chatId);
  const data = queryClient.getQueryData<ThreadData>(queryKey);
  if (!data || data.pages.length < MAX_THREAD_PAGES) {
    return;
  }
  if (!hasNewerPages(data)) {
    queryClient.setQueryData(
      getNewestPagesQueryKey(chatId),
      slicePages(data, 0, NEWEST_PAGE_COUNT),
    );
  }
  queryClient.setQueryData(
    queryKey,
    direction === 'older'
      ? slicePages(data, DROPPED_PAGE_COUNT)
      : slicePages(data, 0, -DROPPED_PAGE_COUNT),
  );
}

/** If the window excludes the latest message, replaces it with the newest pages, even offline. */
export function restoreNewestPages(chatId: string): void {
  const queryKey = getThreadQueryKey(chatId);
  if (!hasNewerPages(queryClient.getQueryData<ThreadData>(queryKey))) {
    return;
  }
  const newestPages = queryClient.getQueryData<ThreadData>(getNewestPagesQueryKey(chatId));
  // The reset cancels a fetch of the old window, and refetches the thread if it is open.
  void queryClient.resetQueries({ queryKey });
  queryClient.setQueryData(queryKey, newestPages);
}

/** Keeps the newest pages of a closed thread, so that it reopens at its latest message. */
export function trimCachedThread(chatId: string): void {
  restoreNewestPages(chatId);
  queryClient.removeQueries({ queryKey: getNewestPagesQueryKey(chatId) });
  queryClient.setQueryData<ThreadData>(
    getThreadQueryKey(chatId),
    (data) => data && slicePages(data, 0, NEWEST_PAGE_COUNT),
  );
}
