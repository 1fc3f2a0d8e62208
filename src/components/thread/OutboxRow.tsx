import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { discardOutboxEntry } from '../../api/outboxSender';
import { useMessageMenu } from '../../hooks/thread/useMessageMenu';
import { useSavedFileSource } from '../../hooks/thread/useSavedFileSource';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../services/services';
import type { Attachment } from '../../stores/draftsStore';
import {
  updateOutboxEntry,
  useUploadProgressStore,
  type OutboxEntry,
} from '../../stores/outboxStore';
import { isImage } from '../../utils/fileTypes';
import { CancelUploadButton } from './CancelUploadButton';
import { DaySeparator } from './DaySeparator';
import { FileSummary } from './FileSummary';
import { FailureText, FooterLine, FooterText, StatusIcon } from './FooterLine';
import { MessageBubble } from './MessageBubble';
import { MessageText } from './MessageText';
import { RetryButton } from './RetryButton';
import { Thumbnail } from './Thumbnail';

function SavedThumbnail({ attachment }: { attachment: Attachment }): ReactElement {
  const source = useSavedFileSource(attachment.key);
  return <Thumbnail source={source} width={attachment.width} height={attachment.height} />;
}

function PendingFooter({ uploadProgress }: { uploadProgress: number | undefined }): ReactElement {
  const { t } = useTranslation('thread');
  const isOnline = useIsOnline();
  const waitingText = t(isOnline ? 'status.pending' : 'status.queued');
  const text =
    uploadProgress === undefined
      ? waitingText
      : t('status.uploading', { percent: Math.round(uploadProgress * 100) });
  return (
    <FooterLine>
      <FooterText parts={[text]} />
      <StatusIcon status="pending" />
    </FooterLine>
  );
}

interface OutboxRowProps {
  entry: OutboxEntry;
  isFirstOfDay: boolean;
}

export const OutboxRow = memo(function OutboxRow({
  entry,
  isFirstOfDay,
}: OutboxRowProps): ReactElement {
  const { t } = useTranslation('thread');
  const { deviceFiles } = useServices();
  const showMessageMenu = useMessageMenu();
  const { idempotencyKey, body, attachment, failureMessage } = entry;
  const uploadProgress = useUploadProgressStore((progressByKey) => progressByKey[idempotencyKey]);
  const hasImage = attachment !== null && isImage(attachment.mimeType);

  function discardEntry(): void {
    void discardOutboxEntry(deviceFiles, entry);
  }

  function showMenu(): void {
    showMessageMenu(body, [
      {
        label: t('message.discard'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: discardEntry,
      },
    ]);
  }

  const accessory = (
    <>
      {uploadProgress !== undefined && (
        <CancelUploadButton progress={uploadProgress} onPress={discardEntry} />
      )}
      {failureMessage !== null && (
        <RetryButton
          label={t('failure.retry')}
          onPress={() => updateOutboxEntry(idempotencyKey, { failureMessage: null })}
        />
      )}
    </>
  );

  return (
    <View testID="outbox-row" className="px-4 pb-2.5">
      {isFirstOfDay && <DaySeparator date={entry.createdAt} />}
      <MessageBubble
        sender="staff"
        hasTail
        hasImage={hasImage}
        onLongPress={showMenu}
        accessory={accessory}
      >
        {hasImage && <SavedThumbnail key={attachment.key} attachment={attachment} />}
        {attachment && !hasImage && <FileSummary file={attachment} sender="staff" />}
        <MessageText text={body} sender="staff" onLongPress={showMenu} />
      </MessageBubble>
      {failureMessage === null ? (
        <PendingFooter uploadProgress={uploadProgress} />
      ) : (
        <FailureText text={t('failure.summary', { reason: failureMessage })} />
      )}
    </View>
  );
});
