import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  chatQueryKeys,
  flattenChatPages,
  matchesFilters,
  trimChatList,
  type ChatFilters,
} from '../../api/chatCache';
import { listChats, type Chat } from '../../api/generated';
import { isPhoneSearch } from '../../utils/isPhoneSearch';
import { normalizeSearchText } from '../../utils/normalizeSearchText';

const RETAINED_PAGE_COUNT = 3;

const UNFILTERED_LIST_OPTIONS = { meta: { persistedPageCount: RETAINED_PAGE_COUNT } };
const FILTERED_LIST_OPTIONS = { meta: { isPersisted: false }, gcTime: 60_000 };

export interface ChatListState {
  chats: Chat[];
  isLoading: boolean;
  isLoadingMore: boolean;
  error: Error | null;
  loadNextPage: () => void;
  /** Releases the pages far below the top of the list. */
  trimPages: () => void;
  /** Fetches the first pages and the counts again. */
  refetch: () => Promise<unknown>;
}

export function hasActiveFilter(filters: ChatFilters): boolean {
  return Object.values(filters).some(Boolean);
}

/** The server's search rules, applied to the fields that a cached row has. */
function matchesSearch({ customer, lastMessage }: Chat, search: string): boolean {
  const term = normalizeSearchText(search);
  if (normalizeSearchText(lastMessage?.body ?? '').includes(term)) return true;
  if (isPhoneSearch(term)) {
    const significantDigits = term.replace(/\D/g, '').replace(/^00?/, '');
    return customer.phone?.includes(significantDigits) ?? false;
  }
  const name = normalizeSearchText(customer.name);
  return term.split(/\s+/).every((word) => name.includes(word));
}

export function useChatList(filters: ChatFilters): ChatListState {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey: chatQueryKeys.list(filters),
    queryFn: async ({ pageParam, signal }) =>
      (await listChats({ query: { ...filters, cursor: pageParam || undefined }, signal })).data,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    // Structural sharing compares by index, so it would copy every row that a moved chat displaces.
    structuralSharing: false,
    ...(hasActiveFilter(filters) ? FILTERED_LIST_OPTIONS : UNFILTERED_LIST_OPTIONS),
  });
  const { data, error } = query;

  const chats = useMemo(() => {
    if (data) return flattenChatPages(data);
    // Without a response, the filters apply to the chats that are already on the phone.
    return flattenChatPages(queryClient.getQueryData(chatQueryKeys.list({}))).filter(
      (chat) => matchesFilters(chat, filters) && matchesSearch(chat, filters.search ?? ''),
    );
  }, [data, filters, queryClient]);

  function trimPages(): void {
    trimChatList(filters, RETAINED_PAGE_COUNT);
  }

  return {
    chats,
    error,
    isLoading: query.isPending || query.isPlaceholderData,
    isLoadingMore: query.isFetchingNextPage,
    loadNextPage() {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
    trimPages,
    refetch() {
      trimPages();
      return Promise.all([
        query.refetch(),
        queryClient.invalidateQueries({ queryKey: chatQueryKeys.counts }),
      ]);
    },
  };
}
