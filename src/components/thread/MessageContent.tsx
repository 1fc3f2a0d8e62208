import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '../../api/generated';
import { getBubbleTone, Text, type IconName } from '../ui';
import { FileAttachment } from './FileAttachment';
import { MediaSummary } from './MediaSummary';
import { MessageText } from './MessageText';

type MediaKind = Exclude<Message['kind'], 'text'>;

const MEDIA_ICONS: Record<MediaKind, IconName> = {
  image: 'image-outline',
  document: 'document-text-outline',
  audio: 'musical-notes-outline',
  voice: 'mic-outline',
  video: 'videocam-outline',
  sticker: 'happy-outline',
  location: 'location-outline',
  contact: 'person-circle-outline',
  story_mention: 'at-outline',
  unsupported: 'help-circle-outline',
};

/** Names the media of a message that has no file to show. */
function MediaPlaceholder({
  kind,
  message: { sender, mediaStatus },
}: {
  kind: MediaKind;
  message: Message;
}): ReactElement {
  const { t } = useTranslation('thread');
  const isNeverShown = kind === 'video' || kind === 'unsupported';
  const state = isNeverShown ? 'notShown' : mediaStatus;
  return (
    <MediaSummary
      sender={sender}
      icon={MEDIA_ICONS[kind]}
      title={t(`kinds.${kind}`)}
      detail={state === null ? undefined : t(`media.${state}`)}
      isLoading={state === 'downloading'}
    />
  );
}

/** The body of a sticker is the emoji that it stands for. */
function StickerEmoji({ message: { sender, body } }: { message: Message }): ReactElement {
  const { t } = useTranslation('thread');
  return (
    <View className="items-center px-4 py-2.5">
      <Text className="text-[40px] leading-[50px]">{body}</Text>
      <Text variant="caption" tone={getBubbleTone(sender)} className="opacity-70">
        {t('kinds.sticker')}
      </Text>
    </View>
  );
}

interface MessageContentProps {
  message: Message;
  onLongPress: () => void;
}

export function MessageContent({ message, onLongPress }: MessageContentProps): ReactElement {
  const { kind, file, sender, body } = message;
  if (kind === 'sticker' && body !== '') return <StickerEmoji message={message} />;

  const hasPlaceholder = file === null && kind !== 'text';
  return (
    <>
      {/* The key resets the attachment's state when the list recycles this row. */}
      {file && (
        <FileAttachment key={file.id} file={file} sender={sender} onLongPress={onLongPress} />
      )}
      {hasPlaceholder && <MediaPlaceholder kind={kind} message={message} />}
      <MessageText
        text={body}
        sender={sender}
        onLongPress={onLongPress}
        className={hasPlaceholder ? 'pt-0' : undefined}
      />
    </>
  );
}
