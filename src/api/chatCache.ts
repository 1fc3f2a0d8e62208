import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { slicePages, updateCachedQueries } from './cacheUpdates';
import type { Chat, ChatPage, ListChatsData } from './generated';
import { queryClient } from './queryClient';

/** A filter that is off is absent, so that equal selections have equal query keys. */
export type ChatFilters = Omit<NonNullable<ListChatsData['query']>, 'cursor' | 'limit'>;

type ChatPages = InfiniteData<ChatPage>;

export const chatQueryKeys = {
  lists: ['chats', 'list'],
  list: (filters: ChatFilters) => ['chats', 'list', filters],
  detail: (chatId: string) => ['chats', 'detail', chatId],
  counts: ['chats', 'counts'],
} as const;

function getListFilters([, , filters]: QueryKey): ChatFilters {
  return filters ?? {};
}

/** Applies every filter except `search`, which only the server can evaluate. */
export function matchesFilters(
  chat: Chat,
  { hidden = false, channelId, unread, aiPaused, needsHuman }: ChatFilters,
): boolean {
  return (
    chat.isHidden === hidden &&
    (!channelId || chat.channel.id === channelId) &&
    (!unread || chat.unreadCount > 0) &&
    (!aiPaused || chat.aiPausedUntil !== null) &&
    (!needsHuman || chat.needsHuman)
  );
}

function isSortedBefore(first: Chat, second: Chat): boolean {
  return first.lastMessageAt === second.lastMessageAt
    ? first.id > second.id
    : first.lastMessageAt > second.lastMessageAt;
}

function removeChat(pages: ChatPage[], chatId: string): ChatPage[] {
  return pages.map((page) => ({ ...page, items: page.items.filter(({ id }) => id !== chatId) }));
}

function replaceChat(pages: ChatPage[], chat: Chat): ChatPage[] {
  return pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (item.id === chat.id ? { ...item, ...chat } : item)),
  }));
}

/** A chat that sorts after every loaded row is left for the page that has not been fetched yet. */
function repositionChat(pages: ChatPage[], chat: Chat): ChatPage[] {
  const targetIndex = pages.findIndex(
    ({ items, nextCursor }) =>
      nextCursor === null || items.some((item) => !isSortedBefore(item, chat)),
  );
  return removeChat(pages, chat.id).map((page, index) => {
    if (index !== targetIndex) return page;
    return {
      ...page,
      items: [...page.items, chat].sort((first, second) =>
        isSortedBefore(first, second) ? -1 : 1,
      ),
    };
  });
}

/** Keeps the identity of every other chat, so that only this chat's row renders again. */
function applyChat(pages: ChatPage[], chat: Chat, filters: ChatFilters): ChatPage[] {
  if (!matchesFilters(chat, filters)) return removeChat(pages, chat.id);
  return filters.search ? replaceChat(pages, chat) : repositionChat(pages, chat);
}

/** Writes a chat's current state into its own query and into every cached list. */
export function storeChat(chat: Chat): void {
  updateCachedQueries<Chat>(chatQueryKeys.detail(chat.id), () => chat);
  updateCachedQueries<ChatPages>(chatQueryKeys.lists, (data, queryKey) => ({
    ...data,
    pages: applyChat(data.pages, chat, getListFilters(queryKey)),
  }));
}

export function flattenChatPages(data: ChatPages | undefined): Chat[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function findListedChat(chatId: string): Chat | undefined {
  return queryClient
    .getQueriesData<ChatPages>({ queryKey: chatQueryKeys.lists })
    .flatMap(([, data]) => flattenChatPages(data))
    .find(({ id }) => id === chatId);
}

/** Drops the pages after the first pageCount. A refetch requests every cached page in turn. */
export function trimChatList(filters: ChatFilters, pageCount: number): void {
  queryClient.setQueryData<ChatPages>(chatQueryKeys.list(filters), (data) => {
    if (!data || data.pages.length <= pageCount) return undefined;
    return slicePages(data, 0, pageCount);
  });
}

export function invalidateChatSearches(): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: chatQueryKeys.lists,
    predicate: ({ queryKey }) => getListFilters(queryKey).search !== undefined,
  });
}
