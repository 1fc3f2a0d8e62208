import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Chat } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { CustomerAvatar } from '../customers/CustomerAvatar';
import { ChannelIcon, CountBadge, Text, Touchable } from '../ui';
import { ChatBadges } from './ChatBadges';
import { ChatPreview } from './ChatPreview';

interface ChatRowProps {
  chat: Chat;
  onPress: (chatId: string) => void;
}

export const ChatRow = memo(function ChatRow({ chat, onPress }: ChatRowProps): ReactElement {
  const { t } = useTranslation(['chats', 'integrations']);
  const { formatTimestamp } = useFormatters();
  const { customer, channel, unreadCount } = chat;

  const channelBadge = (
    <View role="img" aria-label={t(`integrations:kinds.${channel.kind}.name`)}>
      <ChannelIcon kind={channel.kind} size={18} shape="circle" />
    </View>
  );

  return (
    <Touchable
      testID="chat-row"
      onPress={() => onPress(chat.id)}
      className="flex-row gap-3.5 px-4 py-[11px] active:bg-surface active:opacity-100"
    >
      <CustomerAvatar customer={customer} badge={channelBadge} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="bodyStrong" numberOfLines={1} className="shrink">
            {customer.name}
          </Text>
          <Text variant="caption" tone={unreadCount > 0 ? 'accent' : 'muted'} className="shrink-0">
            {formatTimestamp(chat.lastMessageAt)}
          </Text>
        </View>
        <View className="min-h-[22px] flex-row items-center gap-1">
          <ChatPreview chat={chat} />
          {unreadCount > 0 && (
            <View
              role="img"
              aria-label={t('unreadCount', { count: unreadCount })}
              className="ml-auto pl-2"
            >
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
        <ChatBadges chat={chat} />
      </View>
    </Touchable>
  );
});
