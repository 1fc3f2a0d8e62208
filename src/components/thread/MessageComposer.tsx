import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Chat } from '../../api/generated';
import { useAttachmentPicker } from '../../hooks/thread/useAttachmentPicker';
import { useDraft } from '../../hooks/thread/useDraft';
import { useReplyDraft } from '../../hooks/thread/useReplyDraft';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getFirstName } from '../../utils/getFirstName';
import { MAX_MESSAGE_LENGTH } from '../../utils/messageRules';
import { Composer, IconButton, Text } from '../ui';
import { AttachmentPreview } from './AttachmentPreview';

interface MessageComposerProps {
  chat: Chat;
  onSend: () => void;
}

export function MessageComposer({ chat, onSend }: MessageComposerProps): ReactElement {
  const { t } = useTranslation('thread');
  const isOnline = useIsOnline();
  const {
    draft: { body, attachment },
    setBody,
    appendToBody,
    setAttachment,
    sendDraft,
  } = useDraft(chat.id);
  const { showSourceMenu, isPicking } = useAttachmentPicker(chat.channel, setAttachment);
  const replyDraft = useReplyDraft(chat.id, appendToBody);
  const length = body.trim().length;
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  function sendMessage(): void {
    sendDraft();
    onSend();
  }

  const actions = (
    <>
      {(length === 0 || replyDraft.isPending) && (
        <IconButton
          icon="color-wand-outline"
          iconSize={22}
          tone="muted"
          accessibilityLabel={t('composer.draft')}
          disabled={!isOnline}
          isLoading={replyDraft.isPending}
          onPress={() => replyDraft.mutate()}
        />
      )}
      <IconButton
        icon="attach"
        tone="muted"
        accessibilityLabel={t('attach.button')}
        isLoading={isPicking}
        onPress={showSourceMenu}
      />
    </>
  );

  return (
    <>
      {attachment && (
        <AttachmentPreview attachment={attachment} onRemove={() => setAttachment(null)} />
      )}
      <Composer
        value={body}
        onChangeText={setBody}
        accessibilityLabel={t('composer.label')}
        placeholder={
          attachment
            ? t('composer.captionPlaceholder')
            : t('composer.placeholder', { name: getFirstName(chat.customer.name) })
        }
        canSend={(length > 0 || attachment !== null) && !isTooLong}
        onSend={sendMessage}
        actions={actions}
      />
      {isTooLong && (
        <Text variant="caption" tone="danger" role="alert" className="px-2">
          {t('composer.tooLong', { length, maximum: MAX_MESSAGE_LENGTH })}
        </Text>
      )}
    </>
  );
}
