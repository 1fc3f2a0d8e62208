export const DEVICE_PLATFORMS = ['ios', 'android'] as const;
export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number];

/** The screen that the app opens when the notification is tapped. */
export type PushTarget =
  { screen: 'chat'; chatId: string } | { screen: 'integrations' } | { screen: 'settings' };

export interface PushMessage {
  token: string;
  platform: DevicePlatform;
  title: string;
  body: string;
  target: PushTarget;
  /** A notification replaces an earlier one with the same key on the device. At most 64 bytes. */
  collapseKey: string;
}

export interface PushFailure {
  token: string;
  /** True if the platform no longer knows the token, so that it must not be used again. */
  isTokenInvalid: boolean;
  reason: string;
}

export interface PushGateway {
  /** Returns the messages that a platform refused. Rejects if the gateway itself fails. */
  sendMessages(messages: PushMessage[]): Promise<PushFailure[]>;
}
