import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '../../api/generated';
import { useMessageActions } from '../../hooks/thread/useMessageActions';
import { isImage } from '../../utils/fileTypes';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { VisitCard } from '../booking/VisitCard';
import { DaySeparator } from './DaySeparator';
import { FailureText } from './FooterLine';
import { DeletedBubble, MessageBubble } from './MessageBubble';
import { MessageContent } from './MessageContent';
import { MessageFooter } from './MessageFooter';
import { RetryButton } from './RetryButton';

interface MessageRowProps {
  message: Message;
  isFirstOfDay: boolean;
  isLastInGroup: boolean;
  deleteWindowHours: number | null;
}

export const MessageRow = memo(function MessageRow({
  message,
  isFirstOfDay,
  isLastInGroup,
  deleteWindowHours,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation('thread');
  const { showMenu, retryTransfer, isDeleting } = useMessageActions(message, deleteWindowHours);
  const { sender, status, file, visitId } = message;
  const canRetry = status === 'failed' || message.mediaStatus === 'failed';
  const retryLabel = t(status === 'failed' ? 'failure.retry' : 'media.retry');

  return (
    <View
      testID="message-row"
      className={mergeClassNames('px-4', isLastInGroup ? 'pb-2.5' : 'pb-1')}
    >
      {isFirstOfDay && <DaySeparator date={message.createdAt} />}
      {visitId !== null && message.purpose !== 'follow_up' && (
        <View className="pb-3">
          <VisitCard key={visitId} visitId={visitId} />
        </View>
      )}
      <View aria-busy={isDeleting} className={isDeleting ? 'opacity-40' : 'opacity-100'}>
        {status === 'deleted' ? (
          <DeletedBubble sender={sender} />
        ) : (
          <MessageBubble
            sender={sender}
            hasTail={isLastInGroup}
            hasImage={file !== null && isImage(file.mimeType)}
            onLongPress={showMenu}
            accessory={canRetry && <RetryButton label={retryLabel} onPress={retryTransfer} />}
          >
            <MessageContent message={message} onLongPress={showMenu} />
          </MessageBubble>
        )}
      </View>
      {isLastInGroup && <MessageFooter message={message} />}
      {status === 'failed' && (
        <FailureText text={t(`failure.reasons.${message.failureCode ?? 'rejected'}`)} />
      )}
    </View>
  );
});
