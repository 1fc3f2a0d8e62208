import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Chat, MessagePreview, SearchExcerpt } from '../../api/generated';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { selectDraft, useDraftsStore } from '../../stores/draftsStore';
import { getFirstName } from '../../utils/getFirstName';
import { Icon, Text, type IconName, type TextProps } from '../ui';

const ICON_SIZE = 14;
const MAX_DRAFT_LENGTH = 100;

const KIND_ICONS: Record<Exclude<MessagePreview['kind'], 'text'>, IconName> = {
  image: 'image',
  document: 'document-text',
  audio: 'musical-note',
  voice: 'mic',
  video: 'videocam',
  sticker: 'happy',
  location: 'location',
  contact: 'person',
  story_mention: 'at',
  unsupported: 'help-circle',
};

function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

function PreviewLine(props: TextProps): ReactElement {
  return <Text variant="secondary" tone="muted" numberOfLines={1} className="shrink" {...props} />;
}

function ExcerptPreview({
  excerpt: { before, match, after },
}: {
  excerpt: SearchExcerpt;
}): ReactElement {
  return (
    <PreviewLine>
      {before}
      <Text variant="inherit" weight="medium" tone="accent" className="bg-accentSurface">
        {match}
      </Text>
      {after}
    </PreviewLine>
  );
}

function LastMessagePreview({
  message,
  isUnread,
}: {
  message: MessagePreview;
  isUnread: boolean;
}): ReactElement {
  const { t } = useTranslation(['chats', 'thread']);
  const currentUser = useCurrentUser();
  const { sender, staffUserId, staffName, kind, status, body } = message;

  if (status === 'deleted') {
    return (
      <>
        <Icon name="ban" size={ICON_SIZE} tone="muted" />
        <PreviewLine>{t('thread:message.deleted')}</PreviewLine>
      </>
    );
  }

  const text = body === '' && kind !== 'text' ? t(`thread:kinds.${kind}`) : toSingleLine(body);
  const author =
    staffUserId === currentUser.id ? t('preview.you') : staffName && getFirstName(staffName);
  return (
    <>
      {status === 'failed' && (
        <Icon
          name="alert-circle"
          size={ICON_SIZE}
          tone="danger"
          accessibilityLabel={t('preview.failed')}
        />
      )}
      {sender === 'ai' && (
        <Icon name="sparkles" size={ICON_SIZE} tone="accent" accessibilityLabel={t('preview.ai')} />
      )}
      {sender === 'system' && (
        <Icon
          name="alarm"
          size={ICON_SIZE}
          tone="muted"
          accessibilityLabel={t('preview.automatic')}
        />
      )}
      {kind !== 'text' && <Icon name={KIND_ICONS[kind]} size={ICON_SIZE} tone="muted" />}
      <PreviewLine tone={isUnread ? 'default' : 'muted'} weight={isUnread ? 'normal' : 'light'}>
        {author ? `${author}: ${text}` : text}
      </PreviewLine>
    </>
  );
}

function DraftPreview({ body }: { body: string }): ReactElement {
  const { t } = useTranslation('chats');
  return (
    <PreviewLine>
      <Text variant="inherit" weight="normal" tone="danger">
        {t('preview.draft')}
      </Text>{' '}
      {toSingleLine(body)}
    </PreviewLine>
  );
}

/** The second line of a row: the search match, the member's draft or the last message. */
export function ChatPreview({
  chat: { id, searchExcerpt, lastMessage, unreadCount },
}: {
  chat: Chat;
}): ReactElement | null {
  const userId = useCurrentUser().id;
  const draftStart = useDraftsStore((state) =>
    selectDraft(state, userId, id).body.trim().slice(0, MAX_DRAFT_LENGTH),
  );

  if (searchExcerpt) return <ExcerptPreview excerpt={searchExcerpt} />;
  if (draftStart !== '' && unreadCount === 0) return <DraftPreview body={draftStart} />;
  return lastMessage && <LastMessagePreview message={lastMessage} isUnread={unreadCount > 0} />;
}
