import { hashKey } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import type { ChatFilters } from '../../api/chatCache';
import { hasActiveFilter, type ChatListState } from '../../hooks/chats/useChatList';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { ListErrorBoundary } from '../lists/ListErrorBoundary';
import { Banner, EmptyState, ErrorState, SkeletonList } from '../ui';
import { ChatList } from './ChatList';
import { NoChatsState } from './NoChatsState';

interface ChatListContentProps {
  list: ChatListState;
  filters: ChatFilters;
  onClearFilters: () => void;
}

/** The list, or its loading, error or empty state. */
export function ChatListContent({
  list,
  filters,
  onClearFilters,
}: ChatListContentProps): ReactElement {
  const { t } = useTranslation(['chats', 'common']);
  const isOnline = useIsOnline();
  const isFiltered = hasActiveFilter(filters);
  const refreshProps = usePullToRefresh(list.refetch);
  const refreshControl = <RefreshControl {...refreshProps} />;

  if (list.chats.length > 0) {
    return (
      <>
        {list.error && isOnline && (
          <Banner
            variant="neutral"
            icon="cloud-offline-outline"
            title={t('outdated')}
            action={{ label: t('common:actions.retry'), onPress: list.refetch }}
          />
        )}
        {/* The key returns the list to its top when the filters change. */}
        <ListErrorBoundary key={hashKey([filters])}>
          <ChatList list={list} refreshControl={refreshControl} />
        </ListErrorBoundary>
      </>
    );
  }
  if (list.error) return <ErrorState error={list.error} onRetry={list.refetch} />;
  if (list.isLoading) return <SkeletonList variant="row" rowCount={8} className="pt-1" />;
  if (!isFiltered) return <NoChatsState refreshControl={refreshControl} />;

  const showAllAction = { label: t('noResults.showAll'), onPress: onClearFilters };
  if (filters.search) {
    // The compact form fits above the keyboard.
    return (
      <EmptyState
        isCompact
        icon="search"
        variant="neutral"
        title={t('noResults.title')}
        message={t('noResults.search', { search: filters.search })}
        secondaryAction={showAllAction}
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-done"
      variant="success"
      title={t('noResults.title')}
      message={t('noResults.filters')}
      secondaryAction={showAllAction}
      refreshControl={refreshControl}
    />
  );
}
