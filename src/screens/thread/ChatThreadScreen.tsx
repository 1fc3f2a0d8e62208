import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { Chat } from '../../api/generated';
import { VisitsSheet } from '../../components/booking/VisitsSheet';
import { HiddenChatBanner } from '../../components/chats/HiddenChatBanner';
import { ComposerArea } from '../../components/thread/ComposerArea';
import { HandoffBanner } from '../../components/thread/HandoffBanner';
import type { MessageListHandle } from '../../components/thread/MessageList';
import { PauseSheet } from '../../components/thread/PauseSheet';
import { ThreadHeader } from '../../components/thread/ThreadHeader';
import { ThreadMessages } from '../../components/thread/ThreadMessages';
import { ThreadSkeleton } from '../../components/thread/ThreadSkeleton';
import {
  OfflineBanner,
  QueryContent,
  Screen,
  ScreenHeader,
  useScreenBottomOffset,
} from '../../components/ui';
import { useChat } from '../../hooks/chats/useChat';
import { useMarkChatRead } from '../../hooks/chats/useMarkChatRead';
import { useAiStatus } from '../../hooks/thread/useAiStatus';
import type { RootScreenProps } from '../../navigation/types';
import { getDeleteWindowHours } from '../../utils/messageRules';

function Thread({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('thread');
  const bottomOffset = useScreenBottomOffset();
  const aiStatus = useAiStatus(chat);
  const listRef = useRef<MessageListHandle>(null);
  const [openSheet, setOpenSheet] = useState<'pause' | 'visits' | null>(null);
  useMarkChatRead(chat);

  const header = (
    <ThreadHeader
      chat={chat}
      aiStatus={aiStatus}
      onAiPress={() => setOpenSheet('pause')}
      onVisitsPress={() => setOpenSheet('visits')}
    />
  );

  return (
    // The keyboard covers the bottom safe area, which Screen has already padded.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomOffset}
      style={{ flex: 1 }}
    >
      <Screen testID="chat-thread" header={header}>
        <OfflineBanner message={t('offline')} />
        {chat.isHidden && <HiddenChatBanner chatId={chat.id} />}
        {chat.needsHuman && <HandoffBanner chat={chat} />}
        <ThreadMessages
          listRef={listRef}
          chatId={chat.id}
          deleteWindowHours={getDeleteWindowHours(chat.channel)}
        />
        <ComposerArea
          chat={chat}
          aiStatus={aiStatus}
          onSend={() => listRef.current?.showLatestMessage()}
          onPausePress={() => setOpenSheet('pause')}
        />
      </Screen>
      <PauseSheet
        chat={chat}
        aiStatus={aiStatus}
        isOpen={openSheet === 'pause'}
        onClose={() => setOpenSheet(null)}
      />
      <VisitsSheet
        customer={chat.customer}
        isOpen={openSheet === 'visits'}
        onClose={() => setOpenSheet(null)}
      />
    </KeyboardAvoidingView>
  );
}

export function ChatThreadScreen({ route }: RootScreenProps<'ChatThread'>): ReactElement {
  const { t } = useTranslation('thread');
  const chatQuery = useChat(route.params.chatId);
  const chat = chatQuery.data;
  // A notification can point the open screen at another chat, which must not inherit its state.
  if (chat) return <Thread key={chat.id} chat={chat} />;
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <QueryContent query={chatQuery} skeleton={<ThreadSkeleton />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
