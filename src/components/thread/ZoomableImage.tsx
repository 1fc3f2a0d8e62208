import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContainer, ResumableZoom, type SwipeDirection } from 'react-native-zoom-toolkit';

import type { StoredFile } from '../../api/generated';
import { useFileSource } from '../../hooks/thread/useFileSource';
import { Button, Icon, Spinner, Text } from '../ui';

const MAX_ZOOM_SCALE = 4;

// Android refuses to draw a bitmap of more than 100 MB, which is about 25 million pixels.
const MAX_FULL_RESOLUTION_PIXELS = 16_000_000;

/** expo-image otherwise decodes a photo at the size of its view, which blurs it when zoomed. */
function canDecodeAtFullResolution({ width, height }: StoredFile): boolean {
  return width !== null && height !== null && width * height <= MAX_FULL_RESOLUTION_PIXELS;
}

interface ZoomableImageProps {
  file: StoredFile;
  onSwipeDown: () => void;
}

/** Fills the window over a black background, with pinch and double-tap zoom. */
export function ZoomableImage({ file, onSwipeDown }: ZoomableImageProps): ReactElement {
  const { t } = useTranslation(['thread', 'common']);
  const { width, height } = useWindowDimensions();
  const source = useFileSource(file.id);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const aspectRatio = file.width && file.height ? file.width / file.height : width / height;

  // ResumableZoom calls onSwipe on the UI thread, where only a worklet can run.
  const handleSwipe = (direction: SwipeDirection): void => {
    'worklet';
    if (direction === 'down') scheduleOnRN(onSwipeDown);
  };

  if (status === 'failed') {
    return (
      <View className="flex-1 items-center justify-center gap-4 px-8">
        <Icon name="image-outline" size={48} tone="white" />
        <Text tone="white" role="alert" className="text-center">
          {t('file.photoFailed')}
        </Text>
        <Button
          label={t('common:actions.retry')}
          onPress={() => setStatus('loading')}
          className="min-w-40"
        />
      </View>
    );
  }

  return (
    <>
      {status === 'loading' && (
        <View className="absolute h-full w-full items-center justify-center">
          <Spinner tone="white" size="large" />
        </View>
      )}
      <ResumableZoom extendGestures maxScale={MAX_ZOOM_SCALE} onSwipe={handleSwipe}>
        <Image
          source={source}
          accessibilityLabel={file.name}
          contentFit="contain"
          allowDownscaling={!canDecodeAtFullResolution(file)}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
          style={fitContainer(aspectRatio, { width, height })}
        />
      </ResumableZoom>
    </>
  );
}
