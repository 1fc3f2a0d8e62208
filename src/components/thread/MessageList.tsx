import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  FOLLOW_THRESHOLD,
  useFollowLatestMessage,
} from '../../hooks/thread/useFollowLatestMessage';
import { loadAdjacentPage, type ThreadQuery } from '../../hooks/thread/useThreadMessages';
import { FlashListCell } from '../lists/FlashListCell';
import { Button, Spinner } from '../ui';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageRow } from './MessageRow';
import { OutboxRow } from './OutboxRow';
import type { ThreadRow } from './threadRows';

export interface MessageListHandle {
  showLatestMessage: () => void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  chatId: string;
  rows: ThreadRow[];
  query: ThreadQuery;
  deleteWindowHours: number | null;
  /** Called to show the latest message when `rows` end before it. */
  onRestoreNewestPages: () => void;
}

function getRowKey(row: ThreadRow): string {
  return row.key;
}

/** Has one height in every state, so that a change of state does not move the rows below it. */
function OlderMessagesIndicator({
  query,
  onLoad,
}: {
  query: ThreadQuery;
  onLoad: () => void;
}): ReactElement {
  const { t } = useTranslation('thread');
  return (
    <View className="h-11 items-center justify-center">
      {query.isFetchingNextPage && <Spinner />}
      {query.hasNextPage && !query.isFetchingNextPage && (
        <Button variant="link" size="small" label={t('list.loadOlder')} onPress={onLoad} />
      )}
    </View>
  );
}

export function MessageList({
  ref,
  chatId,
  rows,
  query,
  deleteWindowHours,
  onRestoreNewestPages,
}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const { isFollowing, unseenCount, handleScroll, handleLayout } = useFollowLatestMessage(
    listRef,
    query,
  );
  const hasNewerMessages = query.hasPreviousPage;

  const loadOlderPage = (): void => void loadAdjacentPage(chatId, query, 'older');
  const loadNewerPage = (): void => void loadAdjacentPage(chatId, query, 'newer');

  function showLatestMessage(): void {
    if (hasNewerMessages) {
      onRestoreNewestPages();
    } else {
      // A row that was added in this event is laid out by the next frame.
      requestAnimationFrame(() => listRef.current?.scrollToEnd());
    }
  }
  useImperativeHandle(ref, () => ({ showLatestMessage }));

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<ThreadRow>) =>
      row.type === 'message' ? (
        <MessageRow
          message={row.message}
          isFirstOfDay={row.isFirstOfDay}
          isLastInGroup={row.isLastInGroup}
          deleteWindowHours={deleteWindowHours}
        />
      ) : (
        <OutboxRow entry={row.entry} isFirstOfDay={row.isFirstOfDay} />
      ),
    [deleteWindowHours],
  );

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        // No getItemType: several item types make the error that ListErrorBoundary handles more likely.
        CellRendererComponent={FlashListCell}
        ListHeaderComponent={<OlderMessagesIndicator query={query} onLoad={loadOlderPage} />}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewerMessages ? undefined : FOLLOW_THRESHOLD,
        }}
        onStartReached={query.hasNextPage ? loadOlderPage : null}
        onStartReachedThreshold={1}
        onEndReached={hasNewerMessages ? loadNewerPage : null}
        onEndReachedThreshold={1}
        onScroll={handleScroll}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {!isFollowing && <JumpToLatestButton unseenCount={unseenCount} onPress={showLatestMessage} />}
    </View>
  );
}
