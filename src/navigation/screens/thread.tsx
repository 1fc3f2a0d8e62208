import type { StoredFile } from '../../api/generated';
import { ChatThreadScreen } from '../../screens/thread/ChatThreadScreen';
import { ImageViewerScreen } from '../../screens/thread/ImageViewerScreen';
import { Stack } from '../stack';
import type { FeatureRoutes } from '../types';

export type ThreadParamList = {
  ChatThread: { chatId: string };
  ImageViewer: StoredFile;
};

export const threadRoutes: FeatureRoutes = {
  paths: { ChatThread: 'chats/:chatId' },
  memberScreens: (
    <>
      <Stack.Screen name="ChatThread" component={ChatThreadScreen} />
      <Stack.Screen
        name="ImageViewer"
        component={ImageViewerScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
    </>
  ),
};
