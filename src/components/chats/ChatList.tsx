import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useRef, type ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

import type { Chat } from '../../api/generated';
import type { ChatListState } from '../../hooks/chats/useChatList';
import { FlashListCell } from '../lists/FlashListCell';
import { Spinner } from '../ui';
import { ChatRow } from './ChatRow';

// With the default, a chat that moves to the top would be inserted above the visible area.
const CONTENT_POSITION = { disabled: true };

function getChatKey({ id }: Chat): string {
  return id;
}

interface ChatListProps {
  list: ChatListState;
  refreshControl: ReactElement<RefreshControlProps>;
}

export function ChatList({ list, refreshControl }: ChatListProps): ReactElement {
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<Chat>>(null);
  useScrollToTop(listRef);

  const openChat = useCallback(
    (chatId: string) => navigation.navigate('ChatThread', { chatId }),
    [navigation],
  );
  const renderChat = useCallback<ListRenderItem<Chat>>(
    ({ item }) => <ChatRow chat={item} onPress={openChat} />,
    [openChat],
  );

  return (
    <FlashList
      ref={listRef}
      testID="chat-list"
      data={list.chats}
      keyExtractor={getChatKey}
      renderItem={renderChat}
      CellRendererComponent={FlashListCell}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onStartReached={list.trimPages}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      ListFooterComponent={list.isLoadingMore ? <Spinner className="py-4" /> : null}
    />
  );
}
