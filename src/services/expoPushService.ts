import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { writeAppLog } from '../utils/appLog';
import {
  pushTargetSchema,
  type PushPermission,
  type PushService,
  type PushTarget,
  type PushToken,
} from './pushService';

/** The server addresses this channel. */
const ANDROID_CHANNEL_ID = 'default';

function toPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // On Android, `granted` is the runtime permission only. Notifications can be off despite it.
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

function toPushToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
}

function parseTarget({ request }: Notifications.Notification): PushTarget | undefined {
  return pushTargetSchema.safeParse(request.content.data).data;
}

/** Android 13 shows its permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Foyer',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/**
 * Android pushes are FCM data messages. In the foreground, expo-notifications neither shows one nor
 * passes it to the notification handler. It does both for this local copy.
 */
function presentAndroidPush({ request }: Notifications.Notification): void {
  const {
    identifier,
    trigger,
    content: { title, body, data },
  } = request;
  const isPush = trigger !== null && 'type' in trigger && trigger.type === 'push';
  if (Platform.OS !== 'android' || !isPush) return;

  Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, data },
    trigger: { channelId: ANDROID_CHANNEL_ID },
  }).catch((error: unknown) =>
    writeAppLog('warn', `Presenting notification ${identifier} failed: ${String(error)}`),
  );
}

export function createExpoPushService(): PushService {
  let lastTapKey: string | undefined;

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createAndroidChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    async getToken() {
      await createAndroidChannel();
      return toPushToken(await Notifications.getDevicePushTokenAsync());
    },

    subscribeToTokenChanges(listener) {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(toPushToken(token)),
      );
      return () => subscription.remove();
    },

    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        // A cold start can report its tap twice. A chat's notifications share one identifier.
        const tapKey = `${notification.request.identifier}:${notification.date}`;
        const target = parseTarget(notification);
        if (tapKey === lastTapKey || !target) return;
        lastTapKey = tapKey;
        listener(target);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },

    setForegroundFilter(shouldShow) {
      Notifications.setNotificationHandler({
        handleNotification(notification) {
          const target = parseTarget(notification);
          const isShown = !target || shouldShow(target);
          return Promise.resolve({
            shouldShowBanner: isShown,
            shouldShowList: isShown,
            shouldPlaySound: isShown,
            shouldSetBadge: false,
          });
        },
      });
      const subscription = Notifications.addNotificationReceivedListener(presentAndroidPush);
      return () => {
        subscription.remove();
        Notifications.setNotificationHandler(null);
      };
    },

    async dismissChatNotifications(chatId) {
      for (const notification of await Notifications.getPresentedNotificationsAsync()) {
        const target = parseTarget(notification);
        if (target?.screen === 'chat' && target.chatId === chatId) {
          await Notifications.dismissNotificationAsync(notification.request.identifier);
        }
      }
    },
  };
}
