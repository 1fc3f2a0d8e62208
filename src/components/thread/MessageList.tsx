import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import {
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { resetCachedThread } from '../../api/threadCache';
import { loadAdjacentPage, type ThreadQuery } from '../../hooks/thread/useThreadMessages';
import { Button, Spinner } from '../ui';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageRow } from './MessageRow';
import { OutboxRow } from './OutboxRow';
import type { ThreadRow } from './threadRows';

/** Within this fraction of its height from the end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.2;

export interface MessageListHandle {
  showLatestMessage: () => void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  chatId: string;
  rows: ThreadRow[];
  query: ThreadQuery;
  deleteWindowHours: number | null;
}

function getRowKey(row: ThreadRow): string {
  return row.key;
}

function getRowType(row: ThreadRow): string {
  return row.type === 'message' ? row.message.kind : row.type;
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
}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  /** The newest message at the time that the user scrolled up. Null while the list is at its end. */
  const [lastSeenSequence, setLastSeenSequence] = useState<number | null>(null);
  const { data: messages = [], hasPreviousPage: hasNewerMessages } = query;
  const unseenCount = messages.filter(
    ({ sender, sequence }) => sender === 'customer' && sequence > (lastSeenSequence ?? Infinity),
  ).length;

  const loadOlderPage = (): void => void loadAdjacentPage(chatId, query, 'older');
  const loadNewerPage = (): void => void loadAdjacentPage(chatId, query, 'newer');

  function showLatestMessage(): void {
    if (hasNewerMessages) void resetCachedThread(chatId);
    // A row that was added in this event is laid out by the next frame.
    else requestAnimationFrame(() => listRef.current?.scrollToEnd());
  }
  useImperativeHandle(ref, () => ({ showLatestMessage }));

  function trackScrollPosition({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const isAtLatest =
      !hasNewerMessages && distanceToEnd <= layoutMeasurement.height * FOLLOW_THRESHOLD;
    setLastSeenSequence((sequence) =>
      isAtLatest ? null : (sequence ?? messages.at(-1)?.sequence ?? 0),
    );
  }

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
    <View className="flex-1">
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        ListHeaderComponent={<OlderMessagesIndicator query={query} onLoad={loadOlderPage} />}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewerMessages ? undefined : FOLLOW_THRESHOLD,
        }}
        onStartReached={query.hasNextPage ? loadOlderPage : null}
        onStartReachedThreshold={1}
        onEndReached={hasNewerMessages ? loadNewerPage : null}
        onEndReachedThreshold={1}
        onScroll={trackScrollPosition}
      />
      {lastSeenSequence !== null && (
        <JumpToLatestButton unseenCount={unseenCount} onPress={showLatestMessage} />
      )}
    </View>
  );
}
