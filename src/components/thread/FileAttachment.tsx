import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoredFile } from '../../api/generated';
import { useFileAction } from '../../hooks/thread/useFileAction';
import { useFileSource } from '../../hooks/thread/useFileSource';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isImage, isPlayableAudio } from '../../utils/fileTypes';
import { Touchable, type BubbleSender } from '../ui';
import { AudioAttachment } from './AudioAttachment';
import { FileSummary } from './FileSummary';
import { Thumbnail } from './Thumbnail';

interface FileAttachmentProps {
  file: StoredFile;
  sender: BubbleSender;
  onLongPress: () => void;
}

function ImageAttachment({ file, onLongPress }: FileAttachmentProps): ReactElement {
  const { t } = useTranslation('thread');
  const navigation = useNavigation();
  const source = useFileSource(file.id);
  const isOnline = useIsOnline();
  return (
    <Touchable
      accessibilityLabel={t('file.openPhoto')}
      onPress={() => navigation.navigate('ImageViewer', file)}
      onLongPress={onLongPress}
    >
      {/* The key retries a failed download when the connection returns. */}
      <Thumbnail key={String(isOnline)} source={source} width={file.width} height={file.height} />
    </Touchable>
  );
}

function DocumentAttachment({ file, sender, onLongPress }: FileAttachmentProps): ReactElement {
  const { t } = useTranslation('thread');
  const { runAction: openFile, isDownloading } = useFileAction(file, 'openFile');
  return (
    <Touchable
      accessibilityLabel={t('file.open', { name: file.name })}
      disabled={isDownloading}
      onPress={openFile}
      onLongPress={onLongPress}
    >
      <FileSummary file={file} sender={sender} isLoading={isDownloading} />
    </Touchable>
  );
}

export function FileAttachment(props: FileAttachmentProps): ReactElement {
  const { file, sender } = props;
  if (isImage(file.mimeType)) return <ImageAttachment {...props} />;
  if (isPlayableAudio(file.mimeType)) {
    return <AudioAttachment file={file} isInverse={sender === 'staff'} />;
  }
  return <DocumentAttachment {...props} />;
}
