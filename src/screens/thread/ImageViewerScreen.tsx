import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ZoomableImage } from '../../components/thread/ZoomableImage';
import { IconButton, Text } from '../../components/ui';
import { useFileAction } from '../../hooks/thread/useFileAction';
import type { RootScreenProps } from '../../navigation/types';

/** A photo on black in both themes. Swiping down closes it. */
export function ImageViewerScreen({
  navigation,
  route: { params: file },
}: RootScreenProps<'ImageViewer'>): ReactElement {
  const { t } = useTranslation(['thread', 'common']);
  const insets = useSafeAreaInsets();
  const { runAction: shareFile, isDownloading } = useFileAction(file, 'shareFile');

  return (
    <View testID="image-viewer" className="flex-1 overflow-hidden bg-black">
      <StatusBar style="light" />
      <ZoomableImage file={file} onSwipeDown={() => navigation.goBack()} />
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
            isLoading={isDownloading}
            onPress={shareFile}
          />
        </View>
      </View>
    </View>
  );
}
