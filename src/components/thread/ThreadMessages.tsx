import { memo, useMemo, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { restoreNewestPages } from '../../api/threadCache';
import { useOutboxEntries } from '../../hooks/thread/useOutboxEntries';
import { useThreadMessages } from '../../hooks/thread/useThreadMessages';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ListErrorBoundary } from '../lists/ListErrorBoundary';
import { Banner, EmptyState, QueryContent } from '../ui';
import { AudioPlaybackProvider } from './AudioPlaybackProvider';
import { MessageList, type MessageListHandle } from './MessageList';
import { ThreadSkeleton } from './ThreadSkeleton';
import { buildThreadRows } from './threadRows';

interface ThreadMessagesProps {
  listRef: Ref<MessageListHandle>;
  chatId: string;
  deleteWindowHours: number | null;
}

/** The messages of a chat followed by its unsent ones, or the state that replaces them. */
export const ThreadMessages = memo(function ThreadMessages({
  listRef,
  chatId,
  deleteWindowHours,
}: ThreadMessagesProps): ReactElement {
  const { t } = useTranslation(['thread', 'common']);
  const isOnline = useIsOnline();
  const query = useThreadMessages(chatId);
  const outboxEntries = useOutboxEntries(chatId);
  const { data: messages, hasPreviousPage: hasNewerMessages } = query;
  const rows = useMemo(
    () => buildThreadRows(messages ?? [], hasNewerMessages ? [] : outboxEntries),
    [messages, hasNewerMessages, outboxEntries],
  );
  const [listKey, setListKey] = useState(0);

  function showNewestPages(): void {
    restoreNewestPages(chatId);
    // A remounted list starts at its end, without passing the rows that would load an older page.
    setListKey(listKey + 1);
  }

  if (rows.length === 0) {
    return (
      <QueryContent query={query} skeleton={<ThreadSkeleton />}>
        {() => (
          <EmptyState
            icon="chatbubbles"
            title={t('list.emptyTitle')}
            message={t('list.emptyDescription')}
          />
        )}
      </QueryContent>
    );
  }

  return (
    <AudioPlaybackProvider>
      {query.isError && isOnline && (
        <Banner
          variant="neutral"
          icon="cloud-offline-outline"
          title={t('list.refreshFailed')}
          action={{
            label: t('common:actions.retry'),
            isLoading: query.isFetching,
            onPress: () => query.refetch(),
          }}
        />
      )}
      <ListErrorBoundary key={listKey}>
        <MessageList
          ref={listRef}
          chatId={chatId}
          rows={rows}
          query={query}
          deleteWindowHours={deleteWindowHours}
          onRestoreNewestPages={showNewestPages}
        />
      </ListErrorBoundary>
    </AudioPlaybackProvider>
  );
});
