import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChatFilters } from '../../api/chatCache';
import { AssistantOffBanner } from '../../components/assistant/AssistantOffBanner';
import { ChatFilterBar } from '../../components/chats/ChatFilterBar';
import { ChatListContent } from '../../components/chats/ChatListContent';
import { ChannelErrorBanner } from '../../components/integrations/ChannelErrorBanner';
import { DebouncedSearchField } from '../../components/lists/DebouncedSearchField';
import { OfflineBanner, Screen, ScreenHeader, Wordmark } from '../../components/ui';
import { useChatCounts } from '../../hooks/chats/useChatCounts';
import { hasActiveFilter, useChatList } from '../../hooks/chats/useChatList';

export function ChatListScreen(): ReactElement {
  const { t } = useTranslation('chats');
  const [filters, setFilters] = useState<ChatFilters>({});
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const list = useChatList(filters);
  const counts = useChatCounts();
  const isFilterable =
    list.isLoading || list.chats.length > 0 || counts.hidden > 0 || hasActiveFilter(filters);

  function changeFilters(changes: ChatFilters): void {
    setFilters((currentFilters) => ({ ...currentFilters, ...changes }));
  }

  function clearFilters(): void {
    setFilters({});
    setSearchFieldKey(searchFieldKey + 1);
  }

  const header = (
    <ScreenHeader leading="menu">
      <Wordmark />
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <OfflineBanner message={t('offline')} />
      <ChannelErrorBanner />
      <AssistantOffBanner />
      {isFilterable && (
        <View className="gap-[7px] px-4 py-2">
          <DebouncedSearchField
            key={searchFieldKey}
            placeholder={t('search')}
            onSearch={(search) => changeFilters({ search: search || undefined })}
          />
          <ChatFilterBar filters={filters} onChange={changeFilters} />
        </View>
      )}
      <ChatListContent list={list} filters={filters} onClearFilters={clearFilters} />
    </Screen>
  );
}
