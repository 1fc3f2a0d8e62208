import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSavedFileSource } from '../../hooks/thread/useSavedFileSource';
import { useFormatters } from '../../hooks/useFormatters';
import type { Attachment } from '../../stores/draftsStore';
import { isImage } from '../../utils/fileTypes';
import { IconButton, IconTile, Text } from '../ui';
import { getFileIcon } from './FileSummary';

const IMAGE_STYLE = { width: 56, height: 56, borderRadius: 10 };

function ImagePreview({ attachment }: { attachment: Attachment }): ReactElement {
  const source = useSavedFileSource(attachment.key);
  return <Image source={source} accessibilityLabel={attachment.name} style={IMAGE_STYLE} />;
}

interface AttachmentPreviewProps {
  attachment: Attachment;
  onRemove: () => void;
}

export function AttachmentPreview({ attachment, onRemove }: AttachmentPreviewProps): ReactElement {
  const { t } = useTranslation('thread');
  const { formatFileSize } = useFormatters();
  return (
    <View className="flex-row items-center gap-3 rounded-2xl border border-border bg-elevated p-2">
      {isImage(attachment.mimeType) ? (
        <ImagePreview attachment={attachment} />
      ) : (
        <IconTile icon={getFileIcon(attachment.mimeType)} size={44} />
      )}
      <View className="flex-1">
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {attachment.name}
        </Text>
        <Text variant="caption" tone="muted">
          {formatFileSize(attachment.sizeBytes)}
        </Text>
      </View>
      <IconButton
        icon="close"
        variant="surface"
        accessibilityLabel={t('attach.remove')}
        onPress={onRemove}
      />
    </View>
  );
}
