import type { ReactElement } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { getExtension } from '../../utils/fileTypes';
import type { IconName } from '../ui';
import { MediaSummary, type MediaSummaryProps } from './MediaSummary';

export function getFileIcon(mimeType: string): IconName {
  return mimeType.startsWith('audio/') ? 'musical-notes-outline' : 'document-text-outline';
}

interface FileSummaryProps extends Pick<MediaSummaryProps, 'sender' | 'isLoading'> {
  file: { name: string; mimeType: string; sizeBytes: number };
}

export function FileSummary({ file, ...summaryProps }: FileSummaryProps): ReactElement {
  const { formatFileSize } = useFormatters();
  const detail = [getExtension(file.name).toUpperCase(), formatFileSize(file.sizeBytes)]
    .filter(Boolean)
    .join(' · ');
  return (
    <MediaSummary
      icon={getFileIcon(file.mimeType)}
      title={file.name}
      detail={detail}
      {...summaryProps}
    />
  );
}
