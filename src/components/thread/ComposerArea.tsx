import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Chat } from '../../api/generated';
import type { AiStatus } from '../../hooks/thread/useAiStatus';
import { useIsOwner } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { ClosedWindowNotice } from '../integrations/ClosedWindowNotice';
import { Banner } from '../ui';
import { MessageComposer } from './MessageComposer';
import { ReplyHint } from './ReplyHint';

function ChannelUnavailableNotice({ channel }: Pick<Chat, 'channel'>): ReactElement {
  const { t } = useTranslation(['thread', 'integrations']);
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const action = {
    label: t('composer.reconnect'),
    onPress: () => navigation.navigate('Integrations'),
  };
  return (
    <Banner
      variant="danger"
      icon="unlink-outline"
      title={t('composer.channelUnavailable', {
        channel: t(`integrations:kinds.${channel.kind}.platform`),
      })}
      message={isOwner ? t('composer.cannotSend') : t('composer.askOwner')}
      action={isOwner ? action : undefined}
      className="rounded-2xl"
    />
  );
}

interface ComposerAreaProps {
  chat: Chat;
  aiStatus: AiStatus;
  onSend: () => void;
  onPausePress: () => void;
}

/** The composer with its notices, or the notice that replaces it once the messaging window closes. */
export function ComposerArea({
  chat,
  aiStatus,
  onSend,
  onPausePress,
}: ComposerAreaProps): ReactElement {
  const now = useNow();
  const [hasReplied, setHasReplied] = useState(false);
  const [isHintDismissed, setIsHintDismissed] = useState(false);
  const isConnected = chat.channel.status === 'connected';
  const isWindowClosed =
    chat.messagingWindowClosesAt !== null && new Date(chat.messagingWindowClosesAt) <= now;
  const willAiReply = aiStatus === 'on';

  function handleSend(): void {
    setHasReplied(true);
    onSend();
  }

  return (
    <View className="gap-2 px-4 pb-2 pt-1">
      {!isConnected && <ChannelUnavailableNotice channel={chat.channel} />}
      {hasReplied && willAiReply && !isHintDismissed && (
        <ReplyHint onPause={onPausePress} onDismiss={() => setIsHintDismissed(true)} />
      )}
      {isWindowClosed ? (
        <ClosedWindowNotice chat={chat} />
      ) : (
        <MessageComposer chat={chat} onSend={handleSend} />
      )}
    </View>
  );
}
