import { createChat, createChatWithNewMessage } from '../../test/chats';
import {
  chatQueryKeys,
  flattenChatPages,
  storeChat,
  trimChatList,
  type ChatFilters,
} from './chatCache';
import type { Chat } from './generated';
import { queryClient } from './queryClient';

function cacheList(
  filters: ChatFilters,
  pageItems: Chat[][],
  lastCursor: string | null = null,
): void {
  const pages = pageItems.map((items, index) => ({
    items,
    nextCursor: index < pageItems.length - 1 ? 'next' : lastCursor,
  }));
  queryClient.setQueryData(chatQueryKeys.list(filters), { pages, pageParams: pages.map(() => '') });
}

function getListedChats(filters: ChatFilters = {}): Chat[] {
  return flattenChatPages(queryClient.getQueryData(chatQueryKeys.list(filters)));
}

function getListedIds(filters?: ChatFilters): string[] {
  return getListedChats(filters).map(({ id }) => id);
}

describe('storeChat', () => {
  it('moves a chat with a new message from a later page to the top', () => {
    cacheList({}, [[createChat(0)], [createChat(1)]]);

    storeChat(createChatWithNewMessage(1));

    expect(getListedIds()).toEqual(['chat-1', 'chat-0']);
  });

  it('keeps the last loaded chat when it changes without a new message', () => {
    cacheList({}, [[createChat(0), createChat(1)]], 'next');

    storeChat(createChat(1, { needsHuman: true }));

    expect(getListedIds()).toEqual(['chat-0', 'chat-1']);
  });

  it('leaves a chat beyond the loaded pages to its own page', () => {
    cacheList({}, [[createChat(0)]], 'next');

    storeChat(createChat(9));

    expect(getListedIds()).toEqual(['chat-0']);
  });

  it('removes a chat that no longer matches a filter', () => {
    cacheList({ unread: true }, [[createChat(0, { unreadCount: 1 })]]);

    storeChat(createChat(0));

    expect(getListedIds({ unread: true })).toEqual([]);
  });

  it('adds no chat to search results', () => {
    cacheList({ search: 'keratin' }, [[createChat(0)]]);

    storeChat(createChatWithNewMessage(1));

    expect(getListedIds({ search: 'keratin' })).toEqual(['chat-0']);
  });

  it('is not undone by the response to an earlier request', async () => {
    const staleRequest = queryClient.fetchInfiniteQuery({
      queryKey: chatQueryKeys.list({}),
      initialPageParam: '',
      getNextPageParam: () => null,
      queryFn: () => ({ items: [createChat(0)], nextCursor: null }),
    });

    storeChat(createChatWithNewMessage(0));
    await staleRequest;

    expect(getListedChats()).toMatchObject([{ unreadCount: 1 }]);
  });
});

describe('trimChatList', () => {
  it('drops the pages after pageCount', () => {
    cacheList({}, [[createChat(0)], [createChat(1)], [createChat(2)]]);

    trimChatList({}, 2);

    expect(getListedIds()).toEqual(['chat-0', 'chat-1']);
  });
});
