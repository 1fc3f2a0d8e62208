import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { IconButton, Text } from '../../components/ui';
import { useFileSource } from '../../hooks/thread/useFileSource';
import { useShareFile } from '../../hooks/thread/useShareFile';
import type { RootScreenProps } from '../../navigation/types';

const MAX_ZOOM_SCALE = 4;

/** A photo on black in both themes, with pinch and double-tap zoom. Swiping down closes it. */
export function ImageViewerScreen({
  navigation,
  route: { params: file },
}: RootScreenProps<'ImageViewer'>): ReactElement {
  const { t } = useTranslation(['thread', 'common']);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const source = useFileSource(file.id);
  const { mutate: shareFile, isPending } = useShareFile();
  const aspectRatio = file.width && file.height ? file.width / file.height : width / height;

  function closeOnSwipeDown(direction: string): void {
    if (direction === 'down') navigation.goBack();
  }

  return (
    <View testID="image-viewer" className="flex-1 overflow-hidden bg-black">
      <StatusBar style="light" />
      <ResumableZoom extendGestures maxScale={MAX_ZOOM_SCALE} onSwipe={closeOnSwipeDown}>
        <Image
          source={source}
          accessibilityLabel={file.name}
          contentFit="contain"
          style={fitContainer(aspectRatio, { width, height })}
        />
      </ResumableZoom>
      <View
        className="absolute w-full bg-black/60"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <View className="min-h-14 flex-row items-center gap-1 px-1.5">
          <IconButton
            icon="close"
            tone="white"
            accessibilityLabel={t('common:actions.close')}
            onPress={() => navigation.goBack()}
          />
          <Text
            accessibilityRole="header"
            variant="bodyStrong"
            tone="white"
            numberOfLines={1}
            className="flex-1 text-center"
          >
            {t('kinds.image')}
          </Text>
          <IconButton
            icon="share-outline"
            tone="white"
            accessibilityLabel={t('file.share')}
            isLoading={isPending}
            onPress={() => shareFile(file)}
          />
        </View>
      </View>
    </View>
  );
}
