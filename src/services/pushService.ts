import { z } from 'zod';

/** `requestable` means that the system will still show its permission prompt. */
export type PushPermission = 'granted' | 'requestable' | 'denied';

export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

/** The routing data that the server attaches to a notification. */
export const pushTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('chat'), chatId: z.string() }),
  z.object({ screen: z.enum(['integrations', 'settings']) }),
]);

export type PushTarget = z.infer<typeof pushTargetSchema>;

/** Each method that takes a callback returns the function that removes it. */
export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<PushToken>;
  subscribeToTokenChanges(listener: (token: PushToken) => void): () => void;
  /** Also reports, once, a tap that started the app. */
  subscribeToTaps(listener: (target: PushTarget) => void): () => void;
  /** Decides whether a notification that arrives in the foreground is shown. */
  setForegroundFilter(shouldShow: (target: PushTarget) => boolean): () => void;
  /** Removes a chat's notifications from the notification center. */
  dismissChatNotifications(chatId: string): Promise<void>;
}
