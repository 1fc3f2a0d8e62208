import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { getExtension } from '../../utils/fileTypes';
import { getBubbleTone, Icon, Spinner, Text, type BubbleSender, type IconName } from '../ui';

interface MediaSummaryProps {
  sender: BubbleSender;
  icon: IconName;
  title: string;
  detail?: string;
  isLoading?: boolean;
}

/** An icon with one or two lines of text, inside a bubble. */
export function MediaSummary({
  sender,
  icon,
  title,
  detail,
  isLoading = false,
}: MediaSummaryProps): ReactElement {
  const tone = getBubbleTone(sender);
  return (
    <View className="flex-row items-center gap-2.5 px-3.5 py-2.5">
      <View className="w-7 items-center">
        {isLoading ? <Spinner tone={tone} /> : <Icon name={icon} size={26} tone={tone} />}
      </View>
      <View className="shrink">
        <Text variant="label" tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" tone={tone} className="opacity-70">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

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
