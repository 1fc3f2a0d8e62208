import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../ui';

export const THUMBNAIL_WIDTH = 216;
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 1.9;

interface ThumbnailProps {
  source: ImageSource | null;
  width: number | null;
  height: number | null;
}

/** A photo in a bubble. Its size is known before it loads, so loading does not move the thread. */
export function Thumbnail({ source, width, height }: ThumbnailProps): ReactElement {
  const { t } = useTranslation('thread');
  const [hasFailed, setHasFailed] = useState(false);
  const aspectRatio =
    width && height ? Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height)) : 1;

  return (
    <View
      className="items-center justify-center gap-1 bg-surface"
      style={{ width: THUMBNAIL_WIDTH, height: Math.round(THUMBNAIL_WIDTH / aspectRatio) }}
    >
      <Icon name="image-outline" size={32} tone="muted" />
      {hasFailed ? (
        <Text variant="caption" tone="muted" className="px-3 text-center">
          {t('file.photoFailed')}
        </Text>
      ) : (
        <Image
          source={source}
          accessibilityLabel={t('kinds.image')}
          transition={150}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
